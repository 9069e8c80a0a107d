import { emptyTally, type ReadEntity, type Reading, type ReadLayer } from '../../reader';
import { summarise } from '../summary';

export const unpaced = async () => {};

export const pointAt = (...position: number[]) =>
  ({ type: 'point', geometry: { position } }) as ReadEntity;

/** The preview of a reading with these layers, or with one layer of these entities. */
export function previewOf(contents: ReadEntity[] | ReadLayer[], reading: Partial<Reading> = {}) {
  const layers = (
    'entities' in contents[0] ? contents : [{ name: 'A', entities: contents }]
  ) as ReadLayer[];
  const tallies = { found: emptyTally(), skipped: emptyTally(), badRows: [], questions: [] };
  return summarise(
    { format: 'dxf', epsg: null, geographic: false, layers, ...tallies, ...reading },
    'file',
    { swapped: false, signs: 'east-north' },
    unpaced,
  );
}
