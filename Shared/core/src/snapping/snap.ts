import type { Coord, Path, Shape } from '../model';
import type { Tile } from '../tiles';
import { DRAFT_LAYER } from './draft';
import type { SnapMode, SnapSettings } from './settings';

export const ONE_OFF_SNAPS = ['centre', 'perpendicular', 'extension'] as const;
export type OneOffSnap = (typeof ONE_OFF_SNAPS)[number];

export type SnapKind = SnapMode | OneOffSnap | 'rightAngle';

/** Lengths are in the project's unit. */
export interface SnapQuery {
  at: Coord;
  radius: number;
  /** Of the layers that attract, topmost first. */
  tiles: Tile[];
  settings: SnapSettings;
  /** The shapes being drawn, however unfinished. */
  draft?: Shape[];
  /** The vertex placed last. */
  previous?: Coord;
  previousEdge?: { from: Coord; to: Coord; bulge: number };
  /** Takes the place of the modes and of the lock. */
  oneOff?: OneOffSnap;
  /** How far from `at` an arc may be for its centre, or an end for its extension. */
  reach?: number;
  /** Keeps to the directions along and square to `previousEdge`, where there is one. */
  rightAngle?: boolean;
  /** The vertex being moved. Neither its copies nor the edges that hang on them attract. */
  dragged?: Coord;
  /** Whether an entity with such a copy stays where it is, so that its edges attract after all. */
  staysPut?: (source: SnapSource) => boolean;
}

export interface SnapSource {
  tile: Tile;
  entity: number;
}

export interface Snap {
  mode: SnapKind;
  coord: Coord;
  source?: SnapSource;
  /** A construction line that shows where the snap comes from. */
  guide?: Path;
}

export interface SnapDescription {
  layerId?: string;
  entityId?: string;
  pointId?: string;
}

/** Empty for the grid and for the shape being drawn. */
export function describeSnap({ source }: Snap): SnapDescription {
  if (!source || source.tile.layerId === DRAFT_LAYER) return {};
  const { id, pointId } = source.tile.detailsOf(source.entity);
  return { layerId: source.tile.layerId, entityId: id, pointId };
}
