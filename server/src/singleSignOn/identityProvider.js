import * as oidc from 'openid-client';

/** An OpenID Connect provider. `discoveryOptions` are openid-client's. */
export function createIdentityProvider({
  url,
  clientId,
  clientSecret,
  discoveryOptions,
}) {
  const discover = () =>
    oidc.discovery(
      new URL(url),
      clientId,
      clientSecret,
      undefined,
      discoveryOptions,
    );

  return {
    async authorizationUrl({ redirectUri, state, verifier }) {
      const address = oidc.buildAuthorizationUrl(await discover(), {
        redirect_uri: redirectUri,
        scope: 'openid email',
        // Or a session left in the phone's browser would undo a forced sign-out.
        prompt: 'login',
        state,
        code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      });
      return address.href;
    },

    async identify(callbackUrl, { state, verifier }) {
      const provider = await discover();
      const tokens = await oidc.authorizationCodeGrant(provider, callbackUrl, {
        pkceCodeVerifier: verifier,
        expectedState: state,
        idTokenExpected: true,
      });
      // The standard lets a provider put the email in either place.
      const claims = tokens.claims();
      const person = claims.email
        ? claims
        : await oidc.fetchUserInfo(provider, tokens.access_token, claims.sub);
      return {
        email: person.email,
        isVerified: person.email_verified === true,
      };
    },
  };
}
