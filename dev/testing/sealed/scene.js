import { PLATFORM_KEY } from '../../secrets.js';
import { createCaller } from '../caller.js';
import { create, createClinic } from '../records.js';
import { CLIENT_RECORDS, OTHER_VALUES, PRACTICE_RECORDS } from './makers.js';

const MAKERS = { ...CLIENT_RECORDS, ...PRACTICE_RECORDS, ...OTHER_VALUES };

/** The `{name}`s that a sample request holds. */
export function namesIn(request) {
  const text = JSON.stringify(request);
  return Object.keys(MAKERS).filter(name => text.includes(`{${name}}`));
}

/** A clinic with an owner and a practitioner, where visits can be by video. */
export async function createStaffedClinic(api) {
  const clinic = await createClinic(api.url);
  let hoursTaken = 0;

  return {
    ...clinic,
    platform: {
      ...clinic.platform,
      headers: { Authorization: `Bearer ${PLATFORM_KEY}` },
    },
    practitioner: await clinic.addMember('practitioner', {
      scribeEnabled: true,
    }),
    online: await create(clinic.owner, '/locations', {
      name: 'Online',
      isVirtual: true,
    }),

    takeFreeStart() {
      hoursTaken += 1;
      return new Date(Date.UTC(2027, 1, 1, hoursTaken)).toISOString();
    },
  };
}

/** A new client of the practitioner's, and records that are made when first named. */
export async function createScene(
  api,
  clinic,
  practitioner = clinic.practitioner,
) {
  // Hours left by an earlier scene would overlap this one's, and bar its visits.
  await api.query('delete from availability where practice_id = $1', [
    clinic.id,
  ]);

  const made = new Map();
  const anyone = createCaller(api.url);

  function get(name) {
    if (!made.has(name)) {
      made.set(name, MAKERS[name]({ api, anyone, clinic, practitioner, get }));
    }
    return made.get(name);
  }

  /** The request with each `{name}` replaced: by `swaps[name]`, or else by this scene's. */
  async function fill(request, swaps = {}) {
    let text = JSON.stringify(request);
    for (const name of namesIn(request)) {
      text = text.replaceAll(`{${name}}`, swaps[name] ?? (await get(name)));
    }
    return JSON.parse(text);
  }

  return { get, fill };
}

/** A scene whose client already has a record of every kind. */
export async function createFullScene(api, clinic, practitioner) {
  const scene = await createScene(api, clinic, practitioner);
  for (const name of Object.keys(CLIENT_RECORDS)) {
    await scene.get(name);
  }
  return scene;
}

/** Sends a filled request, which has a JSON `body`, or `bytes`, or neither. */
export function send(api, { headers }, { method, url, body, bytes }) {
  const payload = bytes ?? JSON.stringify(body);
  const type = bytes ? 'application/octet-stream' : 'application/json';
  return api.app.inject({
    method,
    url,
    payload,
    headers: payload ? { ...headers, 'Content-Type': type } : headers,
  });
}
