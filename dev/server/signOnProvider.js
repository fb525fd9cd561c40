import { OAuth2Server } from 'oauth2-mock-server';
import { allowInsecureRequests } from 'openid-client';
import { createIdentityProvider } from '../../server/src/singleSignOn/identityProvider.js';

/** A real OpenID Connect provider that vouches for whoever it is told to. */
export async function startSignOnProvider() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  const url = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = url;

  let claims = {};
  server.service.on('beforeTokenSigning', token =>
    Object.assign(token.payload, claims),
  );

  return {
    adapter: createIdentityProvider({
      url,
      clientId: 'chicory',
      discoveryOptions: { execute: [allowInsecureRequests] },
    }),

    /** Does what a person does in the browser. Gives the path they return to. */
    async signIn(authorizationUrl, { email, isVerified }) {
      claims = { email, email_verified: isVerified };
      const response = await fetch(
        `${url}/authorize${new URL(authorizationUrl).search}`,
        { redirect: 'manual' },
      );
      const { pathname, search } = new URL(response.headers.get('Location'));
      return pathname + search;
    },

    close: () => server.stop(),
  };
}
