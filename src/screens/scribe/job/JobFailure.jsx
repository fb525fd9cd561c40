import { Button, EmptyState, Notice } from '../../../components/common';
import JobFrame from './JobFrame';

export default function JobFailure({
  subject,
  onDiscard,
  title,
  reason,
  onRetry,
}) {
  return (
    <JobFrame
      subject={subject}
      onDiscard={onDiscard}
      footer={
        <Button label="Retry" icon="refresh" needsNetwork onPress={onRetry} />
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={title}
        message={reason}
      />
      <Notice message="The audio is kept, so you can try again." />
    </JobFrame>
  );
}
