import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PLATFORM_KEY, TOKEN_SECRET } from '../../dev/secrets.js';
import { readSettings } from './settings.js';

const ENOUGH = {
  DATABASE_URL: 'postgres://127.0.0.1/chicory',
  PUBLIC_URL: 'https://api.example.com',
  MEDIA_DIR: 'media',
  TOKEN_SECRET,
  PLATFORM_KEY,
};

for (const name of Object.keys(ENOUGH)) {
  test(`names ${name} when it is missing`, () => {
    assert.throws(() => readSettings({ ...ENOUGH, [name]: '' }), {
      message: `${name} is missing.`,
    });
  });
}

test('refuses a short token secret', () => {
  assert.throws(
    () => readSettings({ ...ENOUGH, TOKEN_SECRET: 'short' }),
    /at least 32 characters/,
  );
});

test('asks for a sender once a mail server is set', () => {
  assert.throws(
    () => readSettings({ ...ENOUGH, SMTP_URL: 'smtp://127.0.0.1' }),
    /MAIL_FROM is missing/,
  );
});

test('drops the slash at the end of the public address', () => {
  const { PUBLIC_URL } = readSettings({
    ...ENOUGH,
    PUBLIC_URL: 'https://api.example.com/',
  });
  assert.equal(PUBLIC_URL, 'https://api.example.com');
});
