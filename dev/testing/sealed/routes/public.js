import { PASSWORD } from '../../../secrets.js';

// prettier-ignore
export default [
  ['GET /health',                        'anyone'],
  ['GET /openapi.json',                  'anyone'],

  ['POST /auth/login',                   'anyone', { email: '{ownerEmail}', password: PASSWORD }],
  ['POST /auth/refresh',                 'anyone', { refreshToken: '{refreshToken}' }],
  ['POST /auth/logout',                  'anyone', { refreshToken: '{refreshToken}' }],
  ['POST /auth/sso/start',               'anyone', { challenge: '{newId}' }],
  ['GET /auth/sso/callback?state=stale', 'anyone'],
  ['POST /auth/sso/finish',              'anyone', { code: '{signOnCode}', verifier: '{newId}' }],

  ['GET /invitation/form.css',           'anyone'],
  ['GET /invitation/{inviteKey}',        'anyone'],
  ['POST /invitation/{inviteKey}',       'anyone', { name: 'Noor Haddad', password: PASSWORD, passwordAgain: PASSWORD }],

  ['GET /join/{roomKey}',                'anyone'],
  ['POST /join/{roomKey}/token',         'anyone', { guestId: '{newId}' }],
  ['GET /call/{styleFile}',              'anyone'],
  ['GET /call/shared/{scriptFile}',      'anyone'],
  ['GET /call/brand/{iconFile}',         'anyone'],
  ['GET /call/fonts/{fontFile}',         'anyone'],
];
