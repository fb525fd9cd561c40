import { MAX_RECORDING_SEC } from '@chicory/domain/scribe';
import { Notice } from '../../../components/common';
import { useIsNearLimit, useMeter } from '../useRecordings';
import { describeGap } from '../wording';

/** What needs attention while the microphone is on. */
export default function LiveNotice({ recording }) {
  const isDead = useMeter(meter => meter.isDead);
  const gap = useMeter(meter => meter.lastGap);
  const isNearLimit = useIsNearLimit(recording);

  if (isDead) {
    return (
      <Notice
        tone="red"
        title="The microphone hears nothing"
        message="A call or another app may have it. Recording carries on once it is free."
      />
    );
  }
  if (isNearLimit) {
    return (
      <Notice
        tone="amber"
        title={`Recording stops at ${MAX_RECORDING_SEC[recording.kind] / 60} minutes`}
        message="Everything up to then is kept."
      />
    );
  }
  return (
    gap && (
      <Notice
        tone="amber"
        title={`No sound ${describeGap(gap.fromSec, gap.toSec)}`}
        message="The microphone is back. Repeat anything that mattered."
      />
    )
  );
}
