import { ParcelIndex } from '@cad-gis-field/core/parcelSearch';
import { expect, test } from 'vitest';
import { cardFacts } from './cardFacts';

const parcel = {
  id: 'a',
  parcelNumber: '91216000AB0044',
  attributes: { commune: '91216', section: 'AB', contenance: '375', street: 'Rue Pasteur' },
  bounds: [0, 0, 1, 1],
};

test.each([
  ['ab 37', ['contenance', '375']],
  ['ab 44', undefined],
  ['pasteur ab 44', undefined],
])('for %s, a card adds the reason %j', (text, reason) => {
  const [{ sought }] = ParcelIndex.of([parcel]).search({ text }).hits;
  expect(cardFacts(parcel, [], sought).reason).toEqual(reason);
});
