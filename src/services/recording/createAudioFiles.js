import { AUDIO_MIME } from '@chicory/domain/media';
import { audioKeysOf } from '@chicory/domain/recording';
import { RECORDING_BITS_PER_SEC } from '@chicory/domain/scribe';
import { v4 as uuid } from 'uuid';
import createQueue from '../../utils/createQueue';

/** Anything shorter holds no whole frame, and the server would refuse it. */
const MIN_AUDIO_BYTES = 64;

/** A recording's files: where the recorder wrote them, and then in the upload queue. */
export default function createAudioFiles({ device: { files }, uploads }) {
  // So that a removal never misses a file that is being moved.
  const inTurn = createQueue();
  const pathOf = file => `${files.documents}/${file}`;

  /** Null for an empty file. Without `seconds`, its size gives its length. */
  async function toPart(file, seconds) {
    const path = pathOf(file);
    const size = (await files.exists(path)) ? await files.size(path) : 0;
    const durationSec = seconds ?? (size * 8) / RECORDING_BITS_PER_SEC;
    return size < MIN_AUDIO_BYTES ? null : { key: uuid(), file, durationSec };
  }

  async function queueUploads({ parts, practiceId }) {
    for (const { key, file } of parts) {
      const path = pathOf(file);
      await uploads.add({ key, path, mime: AUDIO_MIME, practiceId });
    }
  }

  async function remove(recording) {
    const names = [
      ...recording.parts.map(part => part.file),
      recording.openFile,
    ];
    for (const file of names.filter(Boolean)) {
      await files.remove(pathOf(file));
    }
    await uploads.remove(audioKeysOf(recording));
  }

  return {
    toPart,
    queueUploads: recording => inTurn(() => queueUploads(recording)),
    remove: recording => inTurn(() => remove(recording)),
  };
}
