import { Pill, StatusPill } from '../../components/common';

export default function ReviewPill({ form }) {
  return form.reviewedAt ? (
    <StatusPill status="reviewed" />
  ) : (
    <Pill tone="amber" label="To review" />
  );
}
