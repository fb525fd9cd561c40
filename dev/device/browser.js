import { DEMO_LOGINS } from '../demo/people.js';

/** Signs in at the dev provider as `person`; null closes the browser instead. */
export default function createBrowser() {
  let person = { email: DEMO_LOGINS.physio.email, isVerified: true };

  return {
    async signIn(url) {
      if (!person) {
        return null;
      }
      const callbackUrl = new URL(url).searchParams.get('redirect_uri');
      const response = await fetch(new URL('/dev/sign-on', callbackUrl), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ url, person }),
      });
      return (await response.json()).returnUrl;
    },

    actAs(someone) {
      person = someone;
    },
  };
}
