import axios from 'axios';
import { DEMO_LOGINS } from '../demo/people.js';
import { PASSWORD, PLATFORM_KEY } from '../secrets.js';

/** Callers of the API in the demo practice: its `owner`, and the `platform` that clients use. */
export default async function asDemoOwner(apiUrl) {
  const callerFor = (path, token, headers) =>
    axios.create({
      baseURL: apiUrl + path,
      headers: { Authorization: `Bearer ${token}`, ...headers },
    });

  const { data: tokens } = await axios.post(`${apiUrl}/auth/login`, {
    email: DEMO_LOGINS.owner.email,
    password: PASSWORD,
  });
  const { data: me } = await callerFor('', tokens.accessToken).get('/me');
  const [{ practice }] = me.memberships;
  return {
    owner: callerFor('', tokens.accessToken, { 'X-Practice-Id': practice.id }),
    platform: callerFor(`/platform/practices/${practice.id}`, PLATFORM_KEY),
  };
}
