import { v4 as uuid } from 'uuid';
import createState from '../../utils/createState';
import createKeptRows from '../uploads/createKeptRows';
import createDelivery from './createDelivery';
import createMessageDrafts from './createMessageDrafts';

/** Holds a message from its first keystroke until the server has it. */
export default function createOutbox(services) {
  const { device, session, vault, connection, uploads, crashes } = services;
  const drafts = createKeptRows(vault, 'messageDrafts');
  const unsent = createKeptRows(vault, 'outbox');
  // A thread shows these until its own reload brings them.
  const delivered = createState({ messages: [] });

  const composer = createMessageDrafts({
    files: device.files,
    uploads,
    rows: drafts,
  });
  const delivery = createDelivery({
    ...services,
    rows: unsent,
    onDelivered: message =>
      delivered.set({ messages: [...delivered.get().messages, message] }),
  });

  async function send(clientId) {
    const draft = drafts.get(clientId);
    if (!draft) {
      return;
    }
    const { user, practice } = session.state.get();
    await Promise.all([
      delivery.add({
        key: uuid(),
        userId: user.id,
        practiceId: practice.id,
        clientId,
        body: draft.body.trim(),
        attachments: draft.attachments,
      }),
      drafts.remove(clientId),
    ]);
  }

  /** Only for a refused message: any other may have reached the server. */
  function edit(id) {
    return Promise.all([composer.restore(unsent.get(id)), unsent.remove(id)]);
  }

  function close() {
    drafts.close();
    unsent.close();
    delivered.set({ messages: [] });
  }

  function start() {
    const stops = [
      session.whileSignedIn(({ user }) => {
        Promise.all([
          drafts.open(user.id),
          unsent.open(user.id).then(delivery.resume),
        ]).catch(error => crashes.reportIfBug('outbox_unreadable', error));
        return close;
      }),
      // Early, so that a send still under way writes nothing to a wiped vault.
      session.onSignOut(close),
      connection.onReconnect(delivery.resume),
    ];
    return () => stops.forEach(stop => stop());
  }

  return {
    drafts: { state: drafts.state, ...composer },
    unsent: { state: unsent.state },
    delivered: { state: delivered },
    send,
    edit,
    retry: delivery.retry,
    discard: delivery.discard,
    countUnsent: () => drafts.all().length + unsent.all().length,
    start,
  };
}
