import { canUseScribe } from '@chicory/domain/permissions';
import { audioKeysOf, isFull } from '@chicory/domain/recording';
import { v4 as uuid } from 'uuid';
import createQueue from '../../utils/createQueue';
import createState from '../../utils/createState';
import { tolerateFailure } from '../core/failures';
import createKeptRows from '../uploads/createKeptRows';
import createAudioFiles from './createAudioFiles';
import createDelivery from './createDelivery';
import createMicrophone from './createMicrophone';
import createOwedDiscards from './createOwedDiscards';

/**
 * Holds a recording from the consent tick until the server has it. Its status
 * is `open` until Stop, then `sending` (or `refused`), and `withdrawing` or
 * `finished` while its audio is being removed. One at most is open, and that
 * one has an `openFile` while the microphone is on.
 */
export default function createRecording(services) {
  const { session, vault, connection, uploads, crashes } = services;
  const state = createState({ holdsMicrophone: false, offeredId: null });
  const rows = createKeptRows(vault, 'recordings');
  // Taps, the phone's own events and a sign-out can all come at once.
  const inTurn = createQueue();
  const audioFiles = createAudioFiles(services);
  const delivery = createDelivery(services, { rows, audioFiles });
  const owedDiscards = createOwedDiscards(services, rows);
  const microphone = createMicrophone(services, {
    rows,
    audioFiles,
    onHalt: (file, cause) =>
      inTurn(() => findOpen()?.openFile === file && pause(cause)),
  });

  const findOpen = () => rows.all().find(row => row.status === 'open');

  /** Takes `{clientId, clientName, appointmentId, templateId, kind, consentAt}`. */
  async function begin(details) {
    const { member, practice } = session.state.get();
    if (!details.consentAt || !canUseScribe(member) || findOpen()) {
      throw new Error(
        'Recording needs consent, the scribe and a free microphone',
      );
    }
    const key = uuid();
    const practiceId = practice.id;
    await rows.put({ ...details, key, practiceId, status: 'open', parts: [] });
    await microphone.open(key);
    return key;
  }

  async function pause(cause = null) {
    const open = findOpen();
    if (open?.openFile) {
      await microphone.close(open.key, cause);
    }
  }

  async function resume() {
    const open = findOpen();
    if (open && !open.openFile && !isFull(open)) {
      await microphone.open(open.key);
    }
  }

  async function send(id) {
    // Its parts are saved by now, so it can go even if its status cannot be.
    await rows.change(id, { status: 'sending' }).catch(tolerateFailure);
    delivery.deliver(id);
  }

  async function stop() {
    const { key } = findOpen();
    await microphone.close(key, null);
    if (rows.get(key).parts.length > 0) {
      await send(key);
    }
  }

  async function retry(id) {
    if (rows.get(id)?.status === 'refused') {
      uploads.retry(audioKeysOf(rows.get(id)));
      await send(id);
    }
  }

  async function discard(id) {
    const recording = rows.get(id);
    const isOnlyHere = recording.status === 'open';
    if (isOnlyHere) {
      await microphone.release();
    }
    const status = isOnlyHere ? 'finished' : 'withdrawing';
    // A full disk must not keep the audio.
    await rows.change(id, { status }).catch(tolerateFailure);
    await audioFiles.remove(recording);
    delivery.deliver(id);
  }

  /** For a recording that the server already has. It too waits out being offline. */
  async function discardJob({ id, audioKeys }) {
    await rows.put({
      key: id,
      practiceId: session.state.get().practice.id,
      status: 'withdrawing',
      parts: audioKeys.map(key => ({ key })),
    });
    delivery.deliver(id);
  }

  // A change of practice finds the rows loaded, and leaves the microphone on.
  async function load({ user, practice }) {
    if (rows.state.get().userId !== user.id) {
      await rows.open(user.id);
      await pause('appClosed');
      await owedDiscards.takeUp(user.id);
      if (findOpen()?.practiceId === practice.id) {
        state.set({ offeredId: findOpen().key });
      }
    }
    delivery.resume();
  }

  async function putAway(cause) {
    try {
      await pause(cause);
    } finally {
      rows.close();
      delivery.stop();
    }
  }

  async function wipe(userId) {
    const recordings = rows.all();
    // At once, so that nothing more is written to a vault that is being wiped.
    rows.close();
    await inTurn(microphone.release);
    await Promise.all([
      owedDiscards.setAside(userId, recordings),
      ...recordings.map(audioFiles.remove),
    ]);
  }

  function start() {
    // A crash leaves its notifications behind, whoever signs in next.
    inTurn(microphone.release);
    const stops = [
      rows.state.subscribe(() =>
        state.set({ holdsMicrophone: Boolean(findOpen()) }),
      ),
      session.whileSignedIn(signIn =>
        inTurn(() => load(signIn)).catch(error =>
          crashes.reportIfBug('recording_unreadable', error),
        ),
      ),
      session.onSignOut(({ voluntary, userId }) =>
        voluntary ? wipe(userId) : inTurn(() => putAway('signedOut')),
      ),
      connection.onReconnect(delivery.resume),
      () => inTurn(() => putAway('appClosed')),
    ];
    return () => stops.forEach(stopOne => stopOne());
  }

  return {
    state,
    kept: { state: rows.state },
    meter: { state: microphone.meter.state },
    begin: details => inTurn(() => begin(details)),
    pause: () => inTurn(pause),
    resume: () => inTurn(resume),
    stop: () => inTurn(stop),
    retry: id => inTurn(() => retry(id)),
    discard: id => inTurn(() => discard(id)),
    discardJob,
    /** Asks for a recording's screen to be opened. Null withdraws that. */
    offer: offeredId => state.set({ offeredId }),
    countUnsent: () => rows.all().length,
    start,
  };
}
