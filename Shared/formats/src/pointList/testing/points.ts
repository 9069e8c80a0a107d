import { pointListReader } from '..';
import { entitiesOf, readWith } from '../../reader/testing/read';

export const readList = (file, answers) => readWith(pointListReader, file, answers);

/** Each point as `[id, e, n, h, code]`. */
export const pointsOf = (reading) =>
  entitiesOf(reading).map(({ geometry: { position }, point }) => [
    point.pointId,
    position[0],
    position[1],
    position[2],
    point.code,
  ]);

/** Each bad row as its line and the last word of its problem's key. */
export const faultsOf = (reading) =>
  reading.badRows.map(({ line, reason }) => [line, reason.key.split('.').at(-1)]);
