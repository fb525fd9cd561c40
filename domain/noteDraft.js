/*
 * A draft is a note as one phone holds it:
 *   note      the server's last known copy; version 0 until the server has one
 *   sections  the text on screen, as {title, html, reloads, inConflict}
 *   sending   a body that went to the server with no answer yet, or null
 *   refusal   why the server would not take the text, or null
 *   addendum  text typed for a signed note and not yet signed itself, or null
 *   outsideChanges  how many times the text has changed from elsewhere
 */
import { findSection, isSameBody } from './noteBody.js';
import { combineHtml, plainTextOf } from './richText.js';

const htmlIn = (body, title) => findSection(body, title)?.html ?? '';

const openSection = ({ title, html }) => ({
  title,
  html,
  reloads: 0,
  inConflict: false,
});

// An editor holds its own text, and reads the draft again when `reloads` rises.
const reload = (section, html) => ({
  ...section,
  html,
  reloads: section.reloads + 1,
  inConflict: false,
});

function changeSection(draft, title, change) {
  const sections = draft.sections.map(section =>
    section.title === title ? change(section) : section,
  );
  return { ...draft, sections, refusal: null };
}

export function draftOf(note, practiceId) {
  return {
    practiceId,
    note,
    sections: note.body.map(openSection),
    sending: null,
    refusal: null,
    addendum: null,
    outsideChanges: 0,
  };
}

export const bodyOf = draft =>
  draft.sections.map(({ title, html }) => ({ title, html }));

export const isOnServer = draft => draft.note.version > 0;

export const isSigned = draft => draft.note.status === 'signed';

export const hasConflict = draft =>
  draft.sections.some(section => section.inConflict);

/** What this phone holds that the server's copy lacks, as plain text. */
export function unsentTextOf({ sections, note, addendum }) {
  if (addendum !== null) {
    return addendum.trim();
  }
  return sections
    .filter(({ title, html }) => html && html !== htmlIn(note.body, title))
    .map(({ title, html }) => `${title}\n${plainTextOf(html)}`)
    .join('\n\n');
}

export function isUnsent(draft) {
  if (isSigned(draft)) {
    return unsentTextOf(draft) !== '';
  }
  return (
    !isOnServer(draft) ||
    draft.sending !== null ||
    !isSameBody(draft.sections, draft.note.body)
  );
}

/** Whether `note` has gained this phone's addendum, as after a reply that was lost. */
export function isAddendumSigned(draft, note) {
  const added = note.addenda?.slice(draft.note.addenda?.length) ?? [];
  return added.some(({ body }) => body === draft.addendum?.trim());
}

export function writeSection(draft, title, html) {
  return changeSection(draft, title, section => ({ ...section, html }));
}

export function reloadSections(draft) {
  const sections = draft.sections.map(section => ({
    ...section,
    reloads: section.reloads + 1,
  }));
  return { ...draft, sections };
}

/** Settles a conflict. `choice` is 'mine', 'theirs' or 'both'. */
export function chooseText(draft, title, choice) {
  const theirs = htmlIn(draft.note.body, title);
  return changeSection(draft, title, section => {
    const mine = section.html;
    const texts = { mine, theirs, both: combineHtml(mine, theirs) };
    return reload(section, texts[choice]);
  });
}

/**
 * Takes in a newer copy from the server. A section changed on one side takes
 * that change. One changed on both keeps the phone's text, and is in conflict
 * with the server's until the author chooses.
 */
export function mergeNote(draft, note) {
  const ownBodies = [draft.note.body, draft.sending ?? draft.note.body];
  const changedOutside = ({ title }) =>
    ownBodies.every(body => htmlIn(body, title) !== htmlIn(note.body, title));

  function merge(section) {
    const theirs = htmlIn(note.body, section.title);
    if (section.html === theirs) {
      return { ...section, inConflict: false };
    }
    if (!changedOutside(section)) {
      return section;
    }
    return section.html === htmlIn(draft.note.body, section.title)
      ? reload(section, theirs)
      : { ...section, inConflict: true };
  }

  const shared = note.body.map(
    theirs => findSection(draft.sections, theirs.title) ?? openSection(theirs),
  );
  const removedOutside = draft.sections.filter(
    ({ title }) => !findSection(note.body, title),
  );
  const hasNews = [...shared, ...removedOutside].some(changedOutside);

  return {
    ...draft,
    note,
    sections: [
      ...shared.map(merge),
      ...removedOutside.map(merge).filter(section => section.html),
    ],
    sending: null,
    outsideChanges: draft.outsideChanges + (hasNews ? 1 : 0),
  };
}

/** Takes in `note`, the server's answer to a save of `body`. */
export function acceptSave(draft, body, note) {
  const saved = { ...draft, note: { ...note, body }, sending: null };
  // A repeated create is answered with the note as it has since been edited.
  const wasEditedSince = !isOnServer(draft) && note.version > 1;
  return wasEditedSince ? mergeNote(saved, note) : saved;
}
