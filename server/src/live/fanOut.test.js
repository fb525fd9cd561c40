import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { Server } from 'socket.io';
import { createFanOut } from './fanOut.js';

const LONGEST_RECONNECTION_MS = 3000;

/** Gives the connections on loan, once the first was lost during its LISTEN. */
async function loseFirstConnection(context) {
  context.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const lent = new Set();
  let count = 0;

  async function connect() {
    count += 1;
    const connection = Object.assign(new EventEmitter(), {
      isLost: count === 1,
      release: () => lent.delete(connection),
      async query() {
        if (connection.isLost) {
          connection.emit('end');
          throw new Error('Connection terminated unexpectedly');
        }
      },
    });
    lent.add(connection);
    return connection;
  }

  const pool = { connect, query: async () => {} };
  new Server().adapter(createFanOut(pool, { onListening() {} }));
  await settle();
  context.mock.timers.tick(LONGEST_RECONNECTION_MS);
  await settle();
  return [...lent];
}

test('gives a lost connection’s place back to the pool', async context => {
  const lent = await loseFirstConnection(context);
  assert.equal(lent.filter(({ isLost }) => isLost).length, 0);
});

test('listens again on one connection, so that no event comes twice', async context => {
  const lent = await loseFirstConnection(context);
  assert.equal(lent.filter(({ isLost }) => !isLost).length, 1);
});
