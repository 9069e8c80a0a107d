import {
  distanceBetween,
  distanceToEdge,
  intersectEdges,
  SAME_CORNER,
  TOUCHING,
  type Edge,
} from '../geometry';
import type { Coord } from '../model';
import { bestOf, snapOf, type Candidate } from './candidates';
import { withSharedHeight } from './crossings';
import type { Snap, SnapQuery } from './snap';
import { Surroundings } from './surroundings';

/** A corner on a construction line, or a line across it, near `around`. Its own start is neither. */
export function stopOnGuide(query: SnapQuery, guide: Edge, around: Coord): Snap | undefined {
  const { modes } = query.settings;
  const near = Surroundings.of(query, around, query.radius).widest();
  const ahead = ({ coord }: Candidate): boolean => distanceBetween(coord, guide.from) > SAME_CORNER;

  const corners = modes.endpoint ? near.vertices().filter(ahead) : [];
  const corner = bestOf(corners.filter(({ coord }) => distanceToEdge(guide, coord) <= TOUCHING));
  if (corner) return snapOf('endpoint', corner);
  if (!modes.intersection && !modes.nearest) return undefined;

  const crossings = near.edges().flatMap(({ run, edge }) =>
    intersectEdges(edge, guide).points.map((coord) => {
      return { run, coord, distance: distanceBetween(coord, around) };
    }),
  );
  const crossing = bestOf(crossings.filter((one) => one.distance <= near.radius && ahead(one)));
  return crossing && snapOf('intersection', withSharedHeight(crossing, near.edges()));
}
