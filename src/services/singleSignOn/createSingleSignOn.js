import { SIGN_ON_RETURN_URL } from '@chicory/domain/schemas/auth';
import { Failure } from '../core/failures';

const ANONYMOUS = { anonymous: true };

const REFUSALS = {
  unverified: 'Your sign-on provider has not verified your email.',
  noAccount:
    'No Chicory account uses that email. Ask your practice for an invitation.',
  failed: 'Single sign-on did not finish. Try again.',
};

export default function createSingleSignOn({ device, http, session }) {
  /** Resolves without signing in if the user closes the browser. */
  async function signIn() {
    const verifier = device.cipher.randomText();
    const challenge = await device.cipher.sha256(verifier);
    const started = await http.post(
      '/auth/sso/start',
      { challenge },
      ANONYMOUS,
    );

    const returnUrl = await device.browser.signIn(
      started.data.url,
      SIGN_ON_RETURN_URL,
    );
    if (!returnUrl) {
      return;
    }
    const outcome = new URLSearchParams(returnUrl.split(/[?#]/)[1]);
    if (!outcome.has('code')) {
      const message = REFUSALS[outcome.get('error')] ?? REFUSALS.failed;
      throw new Failure('refused', { details: { message } });
    }

    const finished = await http.post(
      '/auth/sso/finish',
      { code: outcome.get('code'), verifier },
      ANONYMOUS,
    );
    await session.signInWithTokens(finished.data);
  }

  return { signIn };
}
