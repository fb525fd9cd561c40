import { test as base, expect } from '@playwright/test';
import { bodyOf } from './caller.js';
import { startTestApi } from './testApi.js';
import { createQuickSession } from './video.js';

const GENERATED_MEDIA = [
  '--use-fake-device-for-media-stream=fps=10',
  '--autoplay-policy=no-user-gesture-required',
  // Both ends of the call are on this machine, which may have no other network.
  '--allow-loopback-in-peer-connection',
];

/** Playwright's `test`, with a generated camera and microphone and a quick `session`. */
export const test = base.extend({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, args: GENERATED_MEDIA }),
    { scope: 'worker' },
  ],
  permissions: ['camera', 'microphone'],

  api: [
    async ({}, provide) => {
      const api = await startTestApi();
      await provide(api);
      await api.close();
    },
    { scope: 'worker' },
  ],

  async context({ context }, provide) {
    await context.addInitScript(keepConnections);
    await provide(context);
  },

  async session({ api }, provide) {
    await provide(await createQuickSession(api.url));
  },
});

/** Runs in each page, so that a test can ask its connections what has arrived. */
function keepConnections() {
  window.connections = [];
  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      window.connections.push(this);
    }
  };
}

/** The phone's side: the provider that ships, handed Chromium's WebRTC classes. */
export async function joinAsHost(
  context,
  { apiUrl, member, room },
  { withCamera = true } = {},
) {
  const page = await context.newPage();
  await page.exposeFunction('fetchToken', async () => {
    const { token } = await bodyOf(
      member.post(`/video-rooms/${room.id}/token`),
    );
    return token;
  });
  // Any page of the API's will do, and this one has no script of its own.
  await page.goto(`${apiUrl}/join/none`);
  await page.evaluate(runHost, withCamera);

  const state = () =>
    page.evaluate(() => JSON.parse(JSON.stringify(window.state)));
  return {
    page,
    state,
    async admit() {
      await expect.poll(state).toHaveProperty('waiting.length', 1);
      await page.evaluate(() => window.room.admit(window.state.waiting[0].id));
    },
  };
}

async function runHost(withCamera) {
  const { default: createProvider } =
    await import('/call/shared/createWebRtcProvider.js');
  const { default: enterRoom } = await import('/call/shared/enterRoom.js');
  const { io } = await import('/socket.io/socket.io.esm.min.js');
  const player = document.body.appendChild(document.createElement('video'));
  player.autoplay = true;

  function onChange(changes) {
    window.state = { ...window.state, ...changes };
    if (changes.remoteStream) {
      player.srcObject = changes.remoteStream;
    }
  }

  const provider = createProvider({
    RTCPeerConnection: window.RTCPeerConnection,
    mediaDevices: navigator.mediaDevices,
  });
  window.media = await provider.open({ withCamera, onChange });
  const { media, fetchToken, origin } = window;
  window.room = enterRoom({
    io,
    serverUrl: origin,
    fetchToken,
    media,
    onChange,
    onDismissed: media.disconnect,
  });
}

export const heading = (page, name) => page.getByRole('heading', { name });

export async function joinAsClient(page, shareUrl) {
  await page.goto(shareUrl);
  await page.getByRole('button', { name: 'Join the waiting room' }).click();
}

/** A call under way, with the client on `page`. Gives the host. */
export async function startCall(page, session) {
  const host = await joinAsHost(page.context(), session);
  await joinAsClient(page, session.room.shareUrl);
  await host.admit();
  await expect(page.getByRole('timer')).toBeVisible();
  return host;
}

/** Whether pictures and audible sound have come over the page's newest connection. */
export function received(page) {
  return page.evaluate(async () => {
    const stats = (await window.connections.at(-1)?.getStats()) ?? [];
    const inbound = [...stats.values()].filter(
      ({ type }) => type === 'inbound-rtp',
    );
    return {
      frames: inbound.some(({ framesDecoded }) => framesDecoded > 2),
      sound: inbound.some(({ totalAudioEnergy }) => totalAudioEnergy > 0.0001),
    };
  });
}

export async function expectFramesAndSound(...pages) {
  for (const page of pages) {
    await expect
      .poll(() => received(page))
      .toEqual({ frames: true, sound: true });
  }
}
