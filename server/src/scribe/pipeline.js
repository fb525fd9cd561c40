import { MAX_RECORDING_SEC } from '@chicory/domain/scribe';
import { applyAiDraft, sectionsToDraft } from '../notes/aiDrafts.js';
import { announceJob } from './changes.js';
import { checkStatements } from './checks/statements.js';
import { groupBySection } from './evidence.js';
import { ScribeFailure } from './failure.js';
import { listPassages } from './queries.js';
import { updateRun } from './runs.js';
import { scribePassages } from './tables.js';

const LISTENING_PERCENT = 60;
const WRITING_PERCENT = 39;
/** A phone's timer can miss a little at each pause or crash. */
const OVERRUN_SEC = 5 * 60;

/** Each announcement makes the app fetch again, so only every tenth percent has one. */
function createProgressReporter(run, database) {
  let announcedStep;
  return (stage, percent) =>
    database.transaction(async tx => {
      await updateRun(tx, run, { stage, progress: Math.floor(percent) });
      const step = `${stage} ${Math.floor(percent / 10)}`;
      if (step !== announcedStep) {
        announcedStep = step;
        announceJob(tx, run);
      }
    });
}

/** Saves each passage as it is heard, so a later run goes on from the last one. */
async function listen(
  run,
  { database, mediaStore, transcriber },
  { signal, report },
) {
  const heardUntilMs =
    (await listPassages(database.db, run.id)).at(-1)?.endMs ?? 0;

  async function savePassage(passage) {
    const heardSec = passage.endMs / 1000;
    if (heardSec > MAX_RECORDING_SEC[run.kind] + OVERRUN_SEC) {
      throw new ScribeFailure(
        'This recording is longer than the scribe allows.',
      );
    }
    await database.transaction(async tx => {
      await updateRun(tx, run, { stage: 'listening' });
      await tx.insert(scribePassages).values({ ...passage, jobId: run.id });
    });
    await report(
      'listening',
      LISTENING_PERCENT * Math.min(1, heardSec / run.durationSec),
    );
  }

  const gaps = [];
  let totalMs = 0;
  for (const audioKey of run.audioKeys) {
    const fileStartMs = totalMs;
    const inRecording = stretch => ({
      ...stretch,
      startMs: fileStartMs + stretch.startMs,
      endMs: fileStartMs + stretch.endMs,
    });
    const file = await transcriber.transcribe(mediaStore.pathOf(audioKey), {
      signal,
      fromMs: heardUntilMs - fileStartMs,
      onPassage: passage =>
        savePassage({ ...inRecording(passage), audioKey, fileStartMs }),
    });
    gaps.push(...file.gaps.map(inRecording));
    totalMs += file.durationMs;
  }
  await updateRun(database.db, run, {
    durationSec: Math.round(totalMs / 1000),
    gaps,
  });
}

async function write(run, { database, drafter }, { signal, report }) {
  const heard = await listPassages(database.db, run.id);
  if (heard.length === 0) {
    throw new ScribeFailure('No speech was heard.');
  }
  await report('writing', LISTENING_PERCENT);
  const passages = heard.map(({ text }, index) => ({
    number: index + 1,
    text,
  }));
  const drafted = await drafter.draft({
    kind: run.kind,
    sections: await sectionsToDraft(database.db, run.noteId),
    passages,
    signal,
    onProgress: share =>
      report('writing', LISTENING_PERCENT + WRITING_PERCENT * share),
  });
  const statements = checkStatements(drafted, passages);
  if (statements.length === 0) {
    throw new ScribeFailure('Nothing that belongs in a note was heard.');
  }
  return statements.map(({ citations, ...statement }) => ({
    ...statement,
    passageIds: citations.map(number => heard[number - 1].id),
  }));
}

async function deliver(tx, run, statements) {
  const sections = groupBySection(statements).map(section => ({
    title: section.title,
    statements: section.statements.map(({ text }) => text),
  }));
  if (!(await applyAiDraft(tx, run.noteId, sections))) {
    throw new ScribeFailure(
      'The note was signed before the draft was ready. Retry to draft a new note.',
    );
  }
  await updateRun(tx, run, {
    state: 'ready',
    progress: 100,
    statements,
    runId: null,
  });
  announceJob(tx, run);
}

/** Takes a job from its audio to a draft in its note. */
export async function runPipeline(run, adapters, signal) {
  const { database, transcriber, drafter } = adapters;
  if (!transcriber || !drafter) {
    throw new ScribeFailure('The scribe is not set up for your practice.');
  }
  const report = createProgressReporter(run, database);
  await report('listening', Math.min(run.progress, LISTENING_PERCENT));
  await listen(run, adapters, { signal, report });
  const statements = await write(run, adapters, { signal, report });
  await database.transaction(tx => deliver(tx, run, statements));
}
