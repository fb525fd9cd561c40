import ErrorState from './ErrorState';
import SkeletonCards from './SkeletonCards';

const LOST_ACCESS = ['forbidden', 'notFound'];

/**
 * Draws a query's data, or why there is none. Data outlasts a failed reload,
 * unless the server says that the user may no longer see it.
 */
export default function QueryView({
  query,
  skeleton = <SkeletonCards />,
  children,
}) {
  const { data, error, refetch } = query;
  if (data !== undefined && !LOST_ACCESS.includes(error?.kind)) {
    return children(data);
  }
  return error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;
}
