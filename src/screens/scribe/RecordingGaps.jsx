import { Notice } from '../../components/common';
import { useListScribeJobsQuery } from '../../store/scribeApi';
import itemsOf from '../../utils/itemsOf';
import { describeGap } from './wording';

/** What a note's recordings missed. A locked Android phone cannot tell at the time. */
export default function RecordingGaps({ noteId }) {
  const { data } = useListScribeJobsQuery({ noteId });
  const stretches = itemsOf(data)
    .flatMap(job => job.gaps)
    .map(gap => describeGap(gap.startMs / 1000, gap.endMs / 1000));

  return (
    stretches.length > 0 && (
      <Notice
        tone="amber"
        title={`No sound ${stretches.join(', ')}`}
        message="A call or another app may have had the microphone. Add anything that was said then."
      />
    )
  );
}
