import assert from 'node:assert/strict';
import { test } from 'node:test';
import { echoesExample } from './prompt.js';

const PASSAGES = [{ number: 1, text: 'I take a Bayer tablet for my back.' }];

test('knows the prompt’s example when a model rewords it', () => {
  assert.equal(echoesExample('Splint finger at night.', PASSAGES), true);
});

test('keeps a statement that shares one unsaid word with the example', () => {
  assert.equal(echoesExample('Takes aspirin for back pain.', PASSAGES), false);
});
