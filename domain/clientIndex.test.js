import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeInIndex, searchIndex, toIndexEntry } from './clientIndex.js';

const INDEX = [
  { firstName: 'Maëlle', lastName: 'Côté', phone: '(416) 555-0142' },
  { firstName: 'Mael', lastName: 'Cotter', phone: '+1 647 555 0199' },
  { firstName: 'Ana Lucía', lastName: 'Reyes-Whitford', phone: '905.555.0142' },
].map(toIndexEntry);

const FOUND_BY = {
  '': ['Côté', 'Cotter', 'Reyes-Whitford'],
  cote: ['Côté'],
  CÔTÉ: ['Côté'],
  'cote maelle': ['Côté'],
  4165550142: ['Côté'],
  '+1 416-555-0142': ['Côté'],
  mael: ['Côté', 'Cotter'],
  lucia: ['Reyes-Whitford'],
  'reyes whitford': ['Reyes-Whitford'],
  'Ana Lucia Whitford': ['Reyes-Whitford'],
  '0142': ['Côté', 'Reyes-Whitford'],
  '%': [],
};

for (const [query, lastNames] of Object.entries(FOUND_BY)) {
  test(`finds ${lastNames.join(' and ') || 'nobody'} by "${query}"`, () => {
    const found = searchIndex(INDEX, query).map(client => client.lastName);

    assert.deepEqual(found, lastNames);
  });
}

test('moves a renamed client to their place in the alphabet', () => {
  const index = ['Abara', 'Moreau', 'Zhou'].map(lastName =>
    toIndexEntry({ id: lastName, firstName: 'Sam', lastName }),
  );

  const placed = placeInIndex(index, { ...index[2].client, lastName: 'Émond' });

  assert.deepEqual(
    placed.map(entry => entry.client.lastName),
    ['Abara', 'Émond', 'Moreau'],
  );
});
