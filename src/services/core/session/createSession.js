import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import createState from '../../../utils/createState';
import shareCall from '../../../utils/shareCall';
import authorizeRequests from './authorizeRequests';
import createSavedProfile from './createSavedProfile';
import createTokens from './createTokens';
import watchSignIn from './watchSignIn';

const NOBODY = { user: null, member: null, practice: null, memberships: [] };

/** Who is signed in, and to which practice. */
export default function createSession({ device, http, crashes }) {
  const state = createState({
    ...NOBODY,
    status: 'starting',
    restoreFailed: false,
    signOutCause: null,
  });
  const onRefused = () => signOut({ voluntary: false, cause: 'expired' });
  const tokens = createTokens({ device, http, onRefused });
  const savedProfile = createSavedProfile(device);
  const signOutHandlers = new Set();

  authorizeRequests({ http, tokens, state, onRefused });

  function show({ user, memberships, practiceId }) {
    const chosen =
      memberships.length === 1
        ? memberships[0]
        : memberships.find(({ practice }) => practice.id === practiceId);
    const next = {
      status: chosen ? 'signedIn' : 'choosingPractice',
      user,
      memberships,
      member: chosen?.member ?? null,
      practice: chosen?.practice ?? null,
    };
    // What has not changed keeps its identity, so a reload redraws nothing.
    state.set(copyWithStructuralSharing(state.get(), next));
  }

  function showAndSave({ user, memberships }, practiceId) {
    show({ user, memberships, practiceId });
    const shownId = state.get().practice?.id;
    return savedProfile.write({ user, memberships, practiceId: shownId });
  }

  async function reloadProfile() {
    const signIn = tokens.current();
    const { data: profile } = await http.get('/me');
    if (signIn !== tokens.current()) {
      return;
    }
    if (profile.memberships.length === 0) {
      await signOut({ voluntary: false, cause: 'noPractice' });
    } else {
      await showAndSave(profile, state.get().practice?.id);
    }
  }

  /** Picks up the last sign-in. A failure here is never a sign-out. */
  const restore = shareCall(async () => {
    state.set({ restoreFailed: false });
    try {
      await tokens.load();
      if (!tokens.current()) {
        state.set({ status: 'signedOut' });
        return;
      }
      const profile = await savedProfile.read();
      await (profile ? show(profile) : reloadProfile());
    } catch (error) {
      crashes.reportIfBug('restore_failed', error);
      state.set({ restoreFailed: true });
    }
  });

  async function signInWithTokens(pair) {
    state.set({ signOutCause: null });
    await savedProfile.wipe();
    await tokens.adopt(pair);
    try {
      await reloadProfile();
    } catch (failure) {
      await signOut({ voluntary: false });
      throw failure;
    }
  }

  /** One step that fails must not leave the rest of the data on the phone. */
  async function runEach(steps) {
    const results = await Promise.allSettled(steps.map(async step => step()));
    results
      .filter(({ status }) => status === 'rejected')
      .forEach(({ reason }) => crashes.reportIfBug('sign_out', reason));
  }

  const signOut = shareCall(async ({ voluntary, cause = null }) => {
    const { user } = state.get();
    if (user) {
      const event = { voluntary, userId: user.id };
      await runEach([...signOutHandlers].map(handler => () => handler(event)));
    }
    await runEach([tokens.revoke, savedProfile.wipe]);
    state.set({ ...NOBODY, status: 'signedOut', signOutCause: cause });
  });

  return {
    state,
    restore,
    reloadProfile,
    signInWithTokens,
    signOut,
    refresh: tokens.refresh,
    accessToken: () => tokens.current()?.accessToken,
    choosePractice: practiceId => showAndSave(state.get(), practiceId),
    whileSignedIn: begin => watchSignIn(state, begin),

    async signIn(credentials) {
      const options = { anonymous: true };
      const { data } = await http.post('/auth/login', credentials, options);
      await signInWithTokens(data);
    },

    /** The handler is awaited while the tokens still work. */
    onSignOut(handler) {
      signOutHandlers.add(handler);
      return () => signOutHandlers.delete(handler);
    },

    start() {
      restore();
      return device.appState.subscribe(appState => {
        if (appState === 'active' && state.get().status === 'starting') {
          restore();
        }
      });
    },
  };
}
