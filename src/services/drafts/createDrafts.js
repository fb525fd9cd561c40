import { findSection } from '@chicory/domain/noteBody';
import {
  chooseText,
  draftOf,
  isUnsent,
  reloadSections,
  writeSection,
} from '@chicory/domain/noteDraft';
import { can } from '@chicory/domain/permissions';
import { cleanHtml } from '@chicory/domain/richText';
import createState from '../../utils/createState';
import createDraftShelf from './createDraftShelf';
import createDraftSync from './createDraftSync';

/** The user's unsigned notes. Each keystroke is kept on the phone first, and sent later. */
export default function createDrafts(services) {
  const { device, session, connection, vault, socket, crashes } = services;
  const state = createState({ loaded: false, byId: {}, storageFailed: false });
  let shelf = null;
  let sync = null;

  function forgetSent(drafts) {
    const sent = drafts.filter(draft => !isUnsent(draft));
    return Promise.all(sent.map(({ note }) => shelf.remove(note.id)));
  }

  function chartsIn(practiceId) {
    const { memberships } = session.state.get();
    return memberships.some(
      ({ member, practice }) =>
        practice.id === practiceId && can(member, 'chart'),
    );
  }

  function forgetLostAccess() {
    return forgetSent(shelf.all().filter(draft => !chartsIn(draft.practiceId)));
  }

  // After a failed request, the next occasion catches up instead.
  async function catchUp() {
    await sync.load();
    const { practice } = session.state.get();
    await Promise.all([
      shelf.storeAgain(),
      forgetLostAccess(),
      sync.sendAll(),
      chartsIn(practice?.id) && connection.state.get().online && sync.refresh(),
    ]).catch(error => crashes.reportIfBug('drafts_failed', error));
  }

  /** Drafts that cannot be read may hold unsent words, so they count as one. */
  async function countUnsent() {
    return (await shelf.load()) ? shelf.all().filter(isUnsent).length : 1;
  }

  /** Closes at once, so that no late reply is written after the phone is wiped. */
  function leave() {
    const forgotten = forgetSent(shelf.all());
    shelf.close();
    return forgotten;
  }

  function open({ user, practice }) {
    const practiceId = practice.id;
    const memberId = session.state.get().member.id;

    shelf = createDraftShelf({ rows: vault.open('drafts', user.id), state });
    sync = createDraftSync({ ...services, shelf, memberId, practiceId });
    catchUp();

    const stops = [
      sync.stop,
      forgetLostAccess,
      shelf.close,
      connection.onReconnect(catchUp),
      socket.on('change', ({ kind }) => kind === 'note' && catchUp()),
      device.appState.subscribe(appState =>
        appState === 'active' ? catchUp() : sync.sendAll(),
      ),
      session.state.subscribe(forgetLostAccess),
      session.onSignOut(leave),
    ];
    return () => stops.forEach(stop => stop());
  }

  function edit(id, change) {
    shelf.update(id, change);
    sync.sendSoon();
  }

  return {
    state,
    start: () => session.whileSignedIn(open),
    countUnsent,

    /** Starts a note on this phone, with or without a network. */
    create(fields) {
      if (shelf.get(fields.id)) {
        return;
      }
      const { user, member, practice } = session.state.get();
      const note = {
        ...fields,
        authorId: member.id,
        authorName: user.name,
        status: 'draft',
        createdAt: new Date().toISOString(),
        version: 0,
      };
      shelf.put(draftOf(note, practice.id));
      sync.sendAll();
    },

    write(id, title, editorHtml) {
      const html = cleanHtml(editorHtml);
      const section = findSection(shelf.get(id)?.sections ?? [], title);
      // An editor also reports the text that it was opened with.
      if (section && section.html !== html) {
        edit(id, draft => writeSection(draft, title, html));
      }
    },

    /** The same draft may be open in another editor, further back, with older text. */
    leaveEditor(id) {
      shelf.update(id, reloadSections);
      sync.sendAll();
    },

    writeAddendum(note, addendum) {
      const { practice } = session.state.get();
      shelf.put({ ...draftOf(note, practice.id), addendum });
    },

    choose: (id, title, choice) =>
      edit(id, draft => chooseText(draft, title, choice)),
    catchUp,
    get: id => shelf.get(id),
    forget: id => shelf.remove(id),
    receive: note => sync.receive(note),
    refresh: () => sync.refresh(),
    sign: (draft, review) => sync.sign(draft, review),
    discard: draft => sync.discard(draft),
  };
}
