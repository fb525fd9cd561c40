import useServices from '../../hooks/useServices';
import useServiceState from '../../hooks/useServiceState';

const BLANK = { body: '', attachments: [] };

export default function useMessageDraft(clientId) {
  const { outbox } = useServices();
  const { body, attachments } = useServiceState(
    outbox.drafts,
    ({ byKey }) => byKey[clientId] ?? BLANK,
  );

  return {
    body,
    attachments,
    hasContent: body.trim() !== '' || attachments.length > 0,
    setBody: text => outbox.drafts.setBody(clientId, text),
    attach: picked => outbox.drafts.attach(clientId, picked),
    detach: key => outbox.drafts.detach(clientId, key),
    send: () => outbox.send(clientId),
  };
}
