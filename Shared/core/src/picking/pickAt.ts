import {
  boundsAround,
  boundsOverlap,
  distanceBetween,
  distanceToEdge,
  edgesOf,
  ringContains,
  SAME_CORNER,
  signedRingArea,
} from '../geometry';
import type { Coord } from '../model';
import { edgesNear, runsIn, verticesNear, type Run, type Tile } from '../tiles';
import { cornersOfText, describeEntity, typeOf, type PickedEntity } from './pick';

/** In order of priority. */
const HITS = ['mark', 'line', 'text', 'inside'] as const;
export type PickHit = (typeof HITS)[number];

export interface Pick extends PickedEntity {
  hit: PickHit;
  /** To the mark, line or text; 0 for an inside. */
  distance: number;
}

export interface PickQuery {
  /** Topmost layer first. */
  tiles: Tile[];
  at: Coord;
  radius: number;
}

interface Found {
  tile: Tile;
  entity: number;
  distance: number;
  area?: number;
}

const MAX_PICKS = 8;

const foundOn = ({ run, distance }: { run: Run; distance: number }): Found => ({
  tile: run.tile,
  entity: run.entity,
  distance,
});

function entitiesNear({ tiles, at }: PickQuery, radius: number): Found[] {
  const area = boundsAround(at, radius);
  return tiles
    .filter((tile) => boundsOverlap(tile.bounds, area))
    .flatMap((tile) => tile.entitiesIn(area).map((entity) => ({ tile, entity, distance: 0 })));
}

function distanceToText({ tile, entity }: Found, at: Coord): number {
  const box = { vertices: cornersOfText(tile, entity) };
  if (ringContains(box, at)) return 0;
  const sides = edgesOf({ type: 'polygon', geometry: { parts: [[box]] } });
  return Math.min(...sides.map((side) => distanceToEdge(side, at)));
}

/** The area of the ring around a place, or undefined outside the entity or in one of its holes. */
function areaAround({ tile, entity }: Found, at: Coord): number | undefined {
  const type = typeOf(tile, entity);
  if (type === 'circle') {
    const radius = tile.arrays.sizes[entity];
    const inside = distanceBetween(tile.coordAt(tile.firstVertexOf(entity)), at) < radius;
    return inside ? Math.PI * radius * radius : undefined;
  }
  if (type !== 'polygon') return undefined;
  const around = tile.pathsOf(entity).filter((ring) => ringContains(ring, at));
  if (around.length % 2 === 0) return undefined;
  return Math.min(...around.map((ring) => Math.abs(signedRingArea(ring))));
}

const FINDERS: Record<PickHit, (query: PickQuery, runs: Run[]) => Found[]> = {
  mark: ({ at, radius }, runs) => {
    const marks = runs.filter((run) => ['point', 'symbol'].includes(typeOf(run.tile, run.entity)));
    return verticesNear(marks, at, radius).map(foundOn);
  },
  line: ({ at, radius }, runs) => edgesNear(runs, at, radius).map(foundOn),
  text: (query) =>
    entitiesNear(query, query.radius)
      .filter(({ tile, entity }) => typeOf(tile, entity) === 'text')
      .map((text) => ({ ...text, distance: distanceToText(text, query.at) }))
      .filter(({ distance }) => distance <= query.radius),
  inside: (query) =>
    entitiesNear(query, 0)
      .map((found) => ({ ...found, area: areaAround(found, query.at) }))
      .filter(({ area }) => area !== undefined),
};

// Rounded, so that a line drawn on two layers is a tie, which the stable sort leaves to their order.
const keyOf = ({ area, distance }: Found): number => Math.round((area ?? distance) / SAME_CORNER);

/** What a tap may mean: marks, lines and text by distance, then the insides, smallest first. */
export function pickAt(query: PickQuery): Pick[] {
  const runs = runsIn(query.tiles, boundsAround(query.at, query.radius));
  const picks = new Map<string, Pick>();
  for (const hit of HITS) {
    const found = FINDERS[hit](query, runs).sort((a, b) => keyOf(a) - keyOf(b));
    for (const { tile, entity, distance } of found) {
      const picked = describeEntity(tile, entity);
      if (!picks.has(picked.entityId)) picks.set(picked.entityId, { ...picked, hit, distance });
      if (picks.size === MAX_PICKS) return [...picks.values()];
    }
  }
  return [...picks.values()];
}
