import { draftOf, isAddendumSigned, isUnsent } from '@chicory/domain/noteDraft';
import createQueue from '../../utils/createQueue';
import createRetry from '../../utils/createRetry';
import shareTurn from '../../utils/shareTurn';
import fetchAllPages from '../core/fetchAllPages';
import createDraftRequests, { isReadyToSend } from './createDraftRequests';

const AUTOSAVE_MS = 1000;
const BACKOFF = { firstMs: 10_000, longestMs: 30_000 };

/** Keeps the shelf and the server in step, for one member of one practice. */
export default function createDraftSync({
  http,
  connection,
  crashes,
  shelf,
  memberId,
  practiceId,
}) {
  const requests = createDraftRequests({ http, shelf });
  const finishedIds = new Set();
  // One request at a time, so that no reply overtakes another.
  const inTurn = createQueue();
  const retry = createRetry(sendAll, BACKOFF);
  let timer = null;
  let stopped = false;

  function sendSoon() {
    if (!stopped) {
      timer ??= setTimeout(sendAll, AUTOSAVE_MS);
    }
  }

  async function trySending({ note }) {
    try {
      await inTurn(() => requests.send(note.id));
      return true;
    } catch (error) {
      crashes.reportIfBug('draft_save_failed', error);
      return false;
    }
  }

  async function sendAll() {
    clearTimeout(timer);
    timer = null;
    if (stopped || !connection.state.get().online) {
      return;
    }
    const answered = await Promise.all(shelf.all().map(trySending));
    if (answered.includes(false) && !stopped) {
      retry.later();
      return;
    }
    retry.reset();
    if (shelf.all().some(draft => isReadyToSend(draft) && !draft.refusal)) {
      sendSoon();
    }
  }

  /** Takes in a note read from the server, unless the phone has moved past it. */
  function receive(note) {
    const draft = shelf.get(note.id);
    const isOwnDraft = note.authorId === memberId && note.status !== 'signed';
    if (draft && isAddendumSigned(draft, note)) {
      // Left on the phone, the text would invite a second signing, which is for good.
      shelf.remove(note.id);
    } else if (draft && note.version > draft.note.version) {
      shelf.merge(note);
      sendSoon();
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

  const onceLoaded = work => async () => (await shelf.load()) && work();

  const finish = (draft, work) =>
    inTurn(async () => {
      await work();
      finishedIds.add(draft.note.id);
    });

  return {
    load: () => inTurn(shelf.load),
    receive: note => inTurn(onceLoaded(() => receive(note))),
    // Shared, or a busy practice's changes would queue up ahead of a save.
    refresh: shareTurn(inTurn, onceLoaded(fetchOpenDrafts)),
    sendSoon,
    sendAll,
    sign: (draft, review) => finish(draft, () => requests.sign(draft, review)),
    discard: draft => finish(draft, () => requests.discard(draft)),
    stop() {
      stopped = true;
      retry.reset();
      clearTimeout(timer);
    },
  };
}
