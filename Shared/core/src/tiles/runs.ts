import Flatbush from 'flatbush';
import { boundsOverlap, emptyBounds, extendBounds, type Bounds } from '../geometry';
import { searchLattice } from './lattice';
import { KIND } from './layout';
import type { Tile } from './tile';

/** Vertices `start` up to `end` of one path, with the edges that leave them. */
export interface Run {
  tile: Tile;
  entity: number;
  path: number;
  start: number;
  end: number;
}

const RUN_LENGTH = 16;
/** An entity with more vertices gets an index of its own, when it is first searched. */
const LONG_ENTITY = 64;

const runIndexes = new WeakMap<Tile, Map<number, { runs: Run[]; index: Flatbush }>>();

function addRuns(runs: Run[], tile: Tile, entity: number, length: number): void {
  const { firstPath, firstVertex } = tile.arrays;
  for (let path = firstPath[entity]; path < firstPath[entity + 1]; path++) {
    const last = firstVertex[path + 1];
    for (let start = firstVertex[path]; start < last; start += length) {
      runs.push({ tile, entity, path, start, end: start + length < last ? start + length : last });
    }
  }
}

/** No part of an arc is further than this from its chord. */
export const bulgeReach = (dE: number, dN: number, bulge: number): number =>
  (Math.abs(bulge) * Math.sqrt(dE * dE + dN * dN)) / 2;

function boundsOfRun({ tile, entity, path, start, end }: Run): Bounds {
  const { coords, bulges, firstVertex } = tile.arrays;
  const bounds = emptyBounds();
  let margin = 0;
  extendBounds(bounds, coords[2 * start], coords[2 * start + 1]);
  for (let vertex = start; vertex < end; vertex++) {
    const next = vertex + 1 < firstVertex[path + 1] ? vertex + 1 : firstVertex[path];
    if (next <= vertex && tile.arrays.kinds[entity] !== KIND.polygon) break;
    const e = coords[2 * next];
    const n = coords[2 * next + 1];
    extendBounds(bounds, e, n);
    if (bulges.length === 0 || bulges[vertex] === 0) continue;
    const reach = bulgeReach(e - coords[2 * vertex], n - coords[2 * vertex + 1], bulges[vertex]);
    margin = Math.max(margin, reach);
  }
  return [bounds[0] - margin, bounds[1] - margin, bounds[2] + margin, bounds[3] + margin];
}

function runIndexOf(tile: Tile, entity: number): { runs: Run[]; index: Flatbush } {
  const ofTile = runIndexes.get(tile) ?? new Map();
  if (!ofTile.has(entity)) {
    const runs: Run[] = [];
    addRuns(runs, tile, entity, RUN_LENGTH);
    const index = new Flatbush(runs.length);
    for (const run of runs) index.add(...boundsOfRun(run));
    index.finish();
    runIndexes.set(tile, ofTile.set(entity, { runs, index }));
  }
  return ofTile.get(entity);
}

/** The runs that may reach into an area, in the order of their tiles. Text has none. */
export function runsIn(tiles: Tile[], area: Bounds): Run[] {
  const found: Run[] = [];
  for (let t = 0; t < tiles.length; t++) {
    const tile = tiles[t];
    if (!boundsOverlap(tile.bounds, area)) continue;
    const { firstPath, firstVertex, kinds } = tile.arrays;
    const entities = searchLattice(tile.arrays, tile.bounds, area) ?? tile.entitiesIn(area);
    for (let i = 0; i < entities.length; i++) {
      const entity = entities[i];
      if (kinds[entity] === KIND.text) continue;
      if (firstVertex[firstPath[entity + 1]] - firstVertex[firstPath[entity]] <= LONG_ENTITY) {
        addRuns(found, tile, entity, LONG_ENTITY);
      } else {
        const { runs, index } = runIndexOf(tile, entity);
        for (const run of index.search(...area)) found.push(runs[run]);
      }
    }
  }
  return found;
}
