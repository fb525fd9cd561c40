import { draftOf, isUnsent } from '@chicory/domain/noteDraft';
import createQueue from '../../utils/createQueue';
import fetchAllPages from '../core/fetchAllPages';
import createDraftRequests, { isReadyToSend } from './createDraftRequests';

const AUTOSAVE_MS = 1000;
const RETRY_MS = 10_000;

/** Keeps the shelf and the server in step, for one member of one practice. */
export default function createDraftSync({
  http,
  connection,
  shelf,
  memberId,
  practiceId,
}) {
  const requests = createDraftRequests({ http, shelf });
  const finishedIds = new Set();
  // One request at a time, so that no reply overtakes another.
  const inTurn = createQueue();
  let timer = null;
  let stopped = false;

  function sendAfter(delayMs) {
    if (!stopped) {
      timer ??= setTimeout(sendAll, delayMs);
    }
  }

  async function sendAll() {
    clearTimeout(timer);
    timer = null;
    if (stopped || !connection.state.get().online) {
      return;
    }
    const results = await Promise.allSettled(
      shelf.all().map(({ note }) => inTurn(() => requests.send(note.id))),
    );
    if (results.some(result => result.status === 'rejected')) {
      sendAfter(RETRY_MS);
    } else if (shelf.all().some(one => isReadyToSend(one) && !one.refusal)) {
      sendAfter(AUTOSAVE_MS);
    }
  }

  /** Takes in a note read from the server, unless the phone has moved past it. */
  function receive(note) {
    const draft = shelf.get(note.id);
    const isOwnDraft = note.authorId === memberId && note.status !== 'signed';
    if (draft && note.version > draft.note.version) {
      shelf.merge(note);
      sendAfter(AUTOSAVE_MS);
    } else if (!draft && isOwnDraft && !finishedIds.has(note.id)) {
      shelf.put(draftOf(note, practiceId));
    }
  }

  async function fetchOpenDrafts() {
    const held = shelf.all().filter(draft => draft.practiceId === practiceId);
    const request = { url: '/notes', params: { unsigned: true }, practiceId };
    const { items: notes } = await fetchAllPages(http, request);
    notes.forEach(receive);

    const openIds = new Set(notes.map(note => note.id));
    held
      .map(({ note }) => shelf.get(note.id))
      .filter(draft => draft && !openIds.has(draft.note.id) && !isUnsent(draft))
      .forEach(({ note }) => shelf.remove(note.id));
  }

  const onceLoaded = work => inTurn(async () => (await shelf.load()) && work());

  const finish = (draft, work) =>
    inTurn(async () => {
      await work();
      finishedIds.add(draft.note.id);
    });

  return {
    load: () => inTurn(shelf.load),
    receive: note => onceLoaded(() => receive(note)),
    refresh: () => onceLoaded(fetchOpenDrafts),
    sendSoon: () => sendAfter(AUTOSAVE_MS),
    sendAll,
    sign: (draft, review) => finish(draft, () => requests.sign(draft, review)),
    discard: draft => finish(draft, () => requests.discard(draft)),
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
