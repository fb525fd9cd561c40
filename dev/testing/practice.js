import { randomUUID } from 'node:crypto';
import { PASSWORD, PLATFORM_KEY } from '../secrets.js';
import { bodyOf, createCaller } from './caller.js';

const NAMES = {
  owner: 'Olivia Marsh',
  admin: 'Adam Okafor',
  practitioner: 'Priya Nair',
  frontdesk: 'Felix Tran',
};

/** A new, empty practice, made as the web platform makes one. */
export async function createPractice(apiUrl, details) {
  const asPlatform = { Authorization: `Bearer ${PLATFORM_KEY}` };
  const practice = await bodyOf(
    createCaller(apiUrl, asPlatform).post('/platform/practices', {
      name: 'Birchwood Clinic',
      timezone: 'America/Toronto',
      currency: 'CAD',
      ...details,
    }),
  );
  const platform = createCaller(
    `${apiUrl}/platform/practices/${practice.id}`,
    asPlatform,
  );

  /** A signed-in member, who is also a caller: `member.get('/clients')`. */
  async function addMember(role, overrides) {
    const person = {
      email: `${randomUUID()}@example.com`,
      name: NAMES[role],
      password: PASSWORD,
      role,
      ...overrides,
    };
    const member = await bodyOf(platform.post('/members', person));
    const tokens = await bodyOf(
      createCaller(apiUrl).post('/auth/login', person),
    );
    const headers = {
      Authorization: `Bearer ${tokens.accessToken}`,
      'X-Practice-Id': practice.id,
    };
    return {
      ...person,
      ...member,
      tokens,
      headers,
      ...createCaller(apiUrl, headers),
    };
  }

  return { ...practice, platform, addMember };
}
