import createCache from './cache/createCache';
import createSync from './cache/createSync';
import createConnection from './createConnection';
import createHttp from './createHttp';
import createLock from './createLock';
import createSweeper from './createSweeper';
import createVault from './createVault';
import createSession from './session/createSession';

/** The services that every feature stands on. */
export default function createCore({ device, apiUrl, crashes }) {
  const http = createHttp(apiUrl);
  const connection = createConnection({ device, http });
  const session = createSession({ device, http, crashes });
  const cache = createCache({ device, http, session, crashes });

  return {
    http,
    connection,
    session,
    cache,
    sync: createSync({ device, http, connection, session, cache, crashes }),
    vault: createVault({ device, session }),
    lock: createLock({ device, session }),
    sweeper: createSweeper({ device, session }),
  };
}
