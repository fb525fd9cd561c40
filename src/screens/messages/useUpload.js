import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';

/** How far some files are on their way to the server, and where the first is. */
export default function useUpload(attachments) {
  const { uploads } = useServices();
  return useServiceState(uploads, ({ byKey }) => {
    const keys = attachments.map(({ key }) => key).filter(key => byKey[key]);
    return {
      path: keys.length > 0 ? uploads.pathOf(keys[0]) : null,
      progress: uploads.progressOf(keys),
      isStored: keys.every(key => byKey[key].status === 'stored'),
      isStalled: keys.some(key => byKey[key].status === 'waiting'),
      refusal: keys.map(key => byKey[key].refusal).find(Boolean),
    };
  });
}
