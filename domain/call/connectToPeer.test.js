import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import connectToPeer, { REDIAL_AFTER_MS } from './connectToPeer.js';

const OFFER = { type: 'offer', sdp: 'offer' };
const ANSWER = { type: 'answer', sdp: 'answer' };
const CANDIDATE = { candidate: 'candidate', sdpMid: '0' };

/** One side of a call, over connections that record what they are given. */
async function startSide(context, { isCaller }) {
  const connections = [];
  const sent = [];

  class RTCPeerConnection extends EventTarget {
    remoteDescription = null;
    candidates = [];
    constructor() {
      super();
      connections.push(this);
    }
    createDataChannel = () => new EventTarget();
    createOffer = async () => OFFER;
    createAnswer = async () => ANSWER;
    addTransceiver() {}
    setLocalDescription() {}
    close() {}
    async setRemoteDescription(description) {
      this.remoteDescription = description;
    }
    async addIceCandidate(candidate) {
      this.candidates.push(candidate);
    }
    become(connectionState) {
      this.connectionState = connectionState;
      this.dispatchEvent(new Event('connectionstatechange'));
    }
  }

  context.mock.timers.enable({ apis: ['setTimeout'] });
  const peer = connectToPeer({
    RTCPeerConnection,
    localStream: { getTracks: () => [], getVideoTracks: () => [] },
    isCaller,
    send: signal => sent.push(signal),
    onChange() {},
  });
  await settle();

  async function waitOutRedial() {
    context.mock.timers.tick(REDIAL_AFTER_MS);
    await settle();
  }
  const attempts = () => sent.map(signal => signal.attempt);
  return { peer, connections, attempts, waitOutRedial };
}

test('dials again when an offer gets no answer', async context => {
  const caller = await startSide(context, { isCaller: true });
  await caller.waitOutRedial();
  assert.deepEqual(caller.attempts(), [1, 2]);
});

test('dials again when the line stays down', async context => {
  const caller = await startSide(context, { isCaller: true });
  caller.connections[0].become('connected');
  caller.connections[0].become('disconnected');
  await caller.waitOutRedial();
  assert.deepEqual(caller.attempts(), [1, 2]);
});

test('leaves alone a line that comes back by itself', async context => {
  const caller = await startSide(context, { isCaller: true });
  caller.connections[0].become('disconnected');
  caller.connections[0].become('connected');
  await caller.waitOutRedial();
  assert.deepEqual(caller.attempts(), [1]);
});

test('stops dialling once it is closed', async context => {
  const caller = await startSide(context, { isCaller: true });
  caller.peer.close();
  caller.connections[0].become('closed');
  await caller.waitOutRedial();
  assert.deepEqual(caller.attempts(), [1]);
});

test('ignores the answer to an attempt it has given up', async context => {
  const caller = await startSide(context, { isCaller: true });
  await caller.waitOutRedial();
  await caller.peer.receive({ attempt: 1, description: ANSWER });
  assert.equal(caller.connections[1].remoteDescription, null);
});

test('keeps a candidate that overtakes its offer', async context => {
  const called = await startSide(context, { isCaller: false });
  await called.peer.receive({ attempt: 1, candidate: CANDIDATE });
  await called.peer.receive({ attempt: 1, description: OFFER });
  assert.deepEqual(called.connections[0].candidates, [CANDIDATE]);
});

test('answers only the newest of two offers that cross', async context => {
  const called = await startSide(context, { isCaller: false });
  await called.peer.receive({ attempt: 2, description: OFFER });
  await called.peer.receive({ attempt: 1, description: OFFER });
  assert.deepEqual(called.attempts(), [2]);
});
