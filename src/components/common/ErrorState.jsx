import messageOf from '../../utils/messageOf';
import EmptyState from './EmptyState';

function describe(error) {
  switch (error?.kind) {
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        tone: 'amber',
        title: 'Not available offline',
        message: 'This will load once you are connected again.',
      };
    case 'forbidden':
      return {
        icon: 'lock-outline',
        tone: 'grey',
        title: 'No access',
        message: error.message,
      };
    case 'notFound':
      return {
        icon: 'file-search-outline',
        tone: 'grey',
        title: 'Not found',
        message: error.message,
      };
    default:
      return {
        icon: 'alert-circle-outline',
        tone: 'red',
        title: 'This did not load',
        message: messageOf(error),
      };
  }
}

export default function ErrorState({ error, onRetry, style }) {
  return (
    <EmptyState
      {...describe(error)}
      action={
        onRetry && { label: 'Try again', variant: 'outlined', onPress: onRetry }
      }
      style={style}
    />
  );
}
