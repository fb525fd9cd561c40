import createQueue from '../../../utils/createQueue';
import shareCall from '../../../utils/shareCall';
import { Failure, tolerateFailure } from '../failures';

const KEYSTORE_NAME = 'tokens';
const INSTALL_MARKER = 'installed';

/** The access and refresh tokens, kept together as one keystore value. */
export default function createTokens({ device, http, onRefused }) {
  const { keystore, storage } = device;
  const inTurn = createQueue();
  // One object for each sign-in, so that a late reply can tell whose it is.
  let signIn = null;

  function store({ accessToken, refreshToken }) {
    const text = JSON.stringify({ accessToken, refreshToken });
    return inTurn(() => keystore.set(KEYSTORE_NAME, text));
  }

  async function requestSuccessor({ refreshToken }) {
    try {
      const { data } = await http.post(
        '/auth/refresh',
        { refreshToken },
        { anonymous: true },
      );
      return data;
    } catch (failure) {
      if (failure.status === 401 && signIn?.refreshToken === refreshToken) {
        onRefused();
      }
      throw failure;
    }
  }

  return {
    current: () => signIn,

    async load() {
      // The iOS keystore outlives an uninstall; a sign-in should not.
      if (!(await storage.get(INSTALL_MARKER))) {
        await keystore.remove(KEYSTORE_NAME);
        await storage.set(INSTALL_MARKER, 'yes');
      }
      signIn = JSON.parse(await keystore.get(KEYSTORE_NAME));
    },

    async adopt({ accessToken, refreshToken }) {
      await store({ accessToken, refreshToken });
      signIn = { accessToken, refreshToken };
    },

    refresh: shareCall(async () => {
      const refreshing = signIn;
      const successor = refreshing && (await requestSuccessor(refreshing));
      if (!signIn || signIn !== refreshing) {
        throw new Failure('signedOut');
      }
      await store(successor);
      Object.assign(refreshing, successor);
    }),

    /** Forgets the tokens. The server is told, but a sign-out never waits for it. */
    revoke() {
      if (signIn) {
        const { refreshToken } = signIn;
        http
          .post('/auth/logout', { refreshToken }, { anonymous: true })
          .catch(tolerateFailure);
      }
      signIn = null;
      return inTurn(() => keystore.remove(KEYSTORE_NAME));
    },
  };
}
