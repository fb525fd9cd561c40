import { after, beforeEach } from 'node:test';
import { TEST_NOW } from './moment.js';
import { startTestApi } from './testApi.js';

/** An API for one node:test file. Each test starts at TEST_NOW. */
export async function apiForTests(options) {
  const api = await startTestApi(options);
  beforeEach(() => api.clock.set(TEST_NOW));
  after(api.close);
  return api;
}
