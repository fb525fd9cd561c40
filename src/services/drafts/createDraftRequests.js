import {
  acceptSave,
  bodyOf,
  hasConflict,
  isOnServer,
  isSigned,
  isUnsent,
} from '@chicory/domain/noteDraft';
import { Failure, isTemporary } from '../core/failures';

export const isReadyToSend = draft =>
  isUnsent(draft) && !isSigned(draft) && !hasConflict(draft);

const hasMovedOn = failure =>
  failure.kind === 'stale' ||
  ['id_taken', 'note_signed'].includes(failure.code);

/** What a draft asks of the server. The caller runs these one at a time. */
export default function createDraftRequests({ http, shelf }) {
  async function request({ practiceId }, config) {
    const { data } = await http.request({ ...config, practiceId });
    return data;
  }

  async function reload(draft) {
    shelf.merge(await request(draft, { url: `/notes/${draft.note.id}` }));
  }

  function save(draft, body) {
    const { id, version, clientId, appointmentId, templateId } = draft.note;
    if (isOnServer(draft)) {
      const data = { version, body };
      return request(draft, { method: 'PATCH', url: `/notes/${id}`, data });
    }
    const data = { id, clientId, appointmentId, templateId, body };
    return request(draft, { method: 'POST', url: '/notes', data });
  }

  async function recover(draft, failure) {
    const { id } = draft.note;
    if (isTemporary(failure)) {
      throw failure;
    }
    if (hasMovedOn(failure)) {
      await reload(draft);
    } else if (failure.kind === 'notFound' && isOnServer(draft)) {
      // It was discarded elsewhere without these words, so it starts anew.
      const note = { ...draft.note, version: 0 };
      shelf.update(id, now => ({ ...now, note, sending: null }));
    } else {
      const refusal = failure.message;
      shelf.update(id, now => ({ ...now, refusal, sending: null }));
    }
  }

  async function send(id) {
    const draft = shelf.get(id);
    if (!draft || !isReadyToSend(draft)) {
      return;
    }
    // A save with no answer may have arrived. Repeating it exactly finds out,
    // where newer text would look like a conflict with it.
    const body = draft.sending ?? bodyOf(draft);
    await shelf.put({ ...draft, sending: body, refusal: null });
    try {
      const note = await save(draft, body);
      shelf.update(id, now => acceptSave(now, body, note));
    } catch (failure) {
      await recover(draft, failure);
    }
  }

  async function requestOrReload(draft, config) {
    try {
      return await request(draft, config);
    } catch (failure) {
      if (!hasMovedOn(failure)) {
        throw failure;
      }
      await reload(draft);
      // The author hears of it even when the change was not to the text.
      const outsideChanges = draft.outsideChanges + 1;
      shelf.update(draft.note.id, now => ({ ...now, outsideChanges }));
      throw new Failure('stale');
    }
  }

  /** The draft now, provided that it holds nothing the author had not `seen`. */
  function requireNoNews(seen) {
    const draft = shelf.get(seen.note.id);
    if (draft?.outsideChanges !== seen.outsideChanges || isSigned(draft)) {
      throw new Failure('stale');
    }
    return draft;
  }

  async function sendUnanswered(id) {
    if (shelf.get(id)?.sending) {
      await send(id);
    }
  }

  async function sign(seen, { reviewed }) {
    const { id } = seen.note;
    await sendUnanswered(id);
    await send(id);
    const draft = requireNoNews(seen);
    if (isUnsent(draft)) {
      const message = draft.refusal ?? 'The note is still saving. Try again.';
      throw new Failure('refused', { details: { message } });
    }
    const url = `/notes/${id}/sign`;
    const data = { version: draft.note.version, reviewed };
    shelf.merge(await requestOrReload(draft, { method: 'POST', url, data }));
  }

  async function discard(seen) {
    const { id } = seen.note;
    await sendUnanswered(id);
    const draft = requireNoNews(seen);
    if (isOnServer(draft)) {
      const url = `/notes/${id}`;
      const params = { version: draft.note.version };
      await requestOrReload(draft, { method: 'DELETE', url, params });
    }
    await shelf.remove(id);
  }

  return { send, sign, discard };
}
