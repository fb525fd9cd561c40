import {
  ATTACHMENT_MIMES,
  MAX_ATTACHMENT_BYTES,
  SIGNATURE_BYTES,
  TOO_LARGE,
  WRONG_TYPE,
  mimeOf,
} from '@chicory/domain/media';
import {
  MAX_ATTACHMENTS,
  MAX_FILE_NAME_LENGTH,
  TOO_MANY_ATTACHMENTS,
} from '@chicory/domain/schemas/messages';
import { v4 as uuid } from 'uuid';

// By whole characters, so that an emoji is not cut in half.
const shorten = name => [...name].slice(0, MAX_FILE_NAME_LENGTH / 2).join('');

/** What has been typed and attached, but not sent. A row's key is its client. */
export default function createMessageDrafts({ files, uploads, rows }) {
  const draftFor = clientId =>
    rows.get(clientId) ?? { key: clientId, body: '', attachments: [] };

  function change(clientId, changes) {
    const draft = { ...draftFor(clientId), ...changes };
    const isEmpty = draft.body === '' && draft.attachments.length === 0;
    return isEmpty ? rows.remove(clientId) : rows.put(draft);
  }

  async function inspect(clientId, path) {
    if (draftFor(clientId).attachments.length >= MAX_ATTACHMENTS) {
      return { refusal: TOO_MANY_ATTACHMENTS };
    }
    if ((await files.size(path)) > MAX_ATTACHMENT_BYTES) {
      return { refusal: TOO_LARGE };
    }
    const leadingBytes = await files.readBytes(path, 0, SIGNATURE_BYTES);
    const mime = mimeOf(new Uint8Array(leadingBytes));
    return ATTACHMENT_MIMES.includes(mime) ? { mime } : { refusal: WRONG_TYPE };
  }

  return {
    setBody: (clientId, body) => change(clientId, { body }),

    /** Puts a message back, ahead of anything typed since. */
    restore({ clientId, body, attachments }) {
      const draft = draftFor(clientId);
      return change(clientId, {
        body: [body, draft.body].filter(Boolean).join('\n'),
        attachments: [...attachments, ...draft.attachments],
      });
    },

    /** Attaches the files that pass, and gives the reasons that others did not. */
    async attach(clientId, picked) {
      const refusals = new Set();
      for (const { path, name } of picked) {
        const { mime, refusal } = await inspect(clientId, path);
        if (refusal) {
          refusals.add(refusal);
          await files.remove(path);
        } else {
          const upload = await uploads.add({ key: uuid(), path, mime });
          const attachment = { ...upload, name: name ? shorten(name) : null };
          await change(clientId, {
            attachments: [...draftFor(clientId).attachments, attachment],
          });
        }
      }
      return [...refusals];
    },

    async detach(clientId, key) {
      const { attachments } = draftFor(clientId);
      await change(clientId, {
        attachments: attachments.filter(attachment => attachment.key !== key),
      });
      await uploads.remove([key]);
    },
  };
}
