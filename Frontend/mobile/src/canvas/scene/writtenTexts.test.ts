import { addShape } from '@cad-gis-field/core/editing';
import { packTile, Tile } from '@cad-gis-field/core/tiles';
import { expect, test } from 'vitest';
import { WrittenTexts } from './writtenTexts';

const { after: entity } = addShape(
  { id: 'text', projectId: 'project', layerId: 'layer' },
  { type: 'text', text: '104/7\n962 m²', geometry: { position: [10, 10], height: 1, rotation: 0 } },
);
const tiles = [new Tile('layer', packTile([{ entity }]))];
const writtenAt = (legibleHeight) => new WrittenTexts(tiles, [0, 0, 100, 100], legibleHeight);

test("a text says a parcel's number only where it is in the parcel and can be read", () => {
  expect(writtenAt(0.1).says('104/7', [0, 0, 40, 25])).toBe(true);
  expect(writtenAt(0.1).says('104/70', [0, 0, 40, 25])).toBe(false);
  expect(writtenAt(0.1).says('104/7', [40, 0, 60, 25])).toBe(false);
  expect(writtenAt(2).says('104/7', [0, 0, 40, 25])).toBe(false);
});
