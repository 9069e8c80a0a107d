import {
  edgeOf,
  forEachEdge,
  outlineLength,
  outlinesOf,
  pointOnEdge,
  samePlace,
  signedRingArea,
  type Edge,
} from '../geometry';
import type { Path, Shape } from '../model';
import { ringsOf } from './halfEdges';
import { linksOf } from './network';
import { indexRegions, regionOf, type Region } from './regions';
import { inSlices, type Work } from './work';

/** Beyond three quarters of a turn, an arc's two ends may be one corner. */
const LARGEST_BULGE = Math.tan((3 * Math.PI) / 8);

function addEdges(edges: Edge[], shape: Shape): void {
  for (const outline of outlinesOf(shape)) {
    forEachEdge(outline, (from, to, bulge) => {
      if (samePlace(from, to)) return;
      if (Math.abs(bulge) <= LARGEST_BULGE) return void edges.push(edgeOf(from, to, bulge));
      const middle = pointOnEdge(from, to, bulge, 0.5);
      const half = Math.tan(Math.atan(bulge) / 2);
      edges.push(edgeOf(from, middle, half), edgeOf(middle, to, half));
    });
  }
}

/** The faces that the shapes' lines enclose together, with their arcs and holes. */
export function* facesOf(shapes: Shape[], reach: number, from: number, to: number): Work<Region[]> {
  const share = (fraction: number): number => from + (to - from) * fraction;
  const edges: Edge[] = [];
  yield* inSlices(shapes, from, share(0.05), (shape) => addEdges(edges, shape));
  const links = yield* linksOf(edges, reach, share(0.05), share(0.75));
  const rings = yield* ringsOf(links, reach, share(0.75), share(0.9));

  const faces: Region[] = [];
  const outsides: Path[] = [];
  yield* inSlices(rings, share(0.9), share(0.95), (ring) => {
    const area = signedRingArea(ring);
    const isSliver = Math.abs(area) <= (reach * outlineLength({ ...ring, closed: true })) / 2;
    if (isSliver) return;
    if (area < 0) outsides.push(ring);
    else faces.push(regionOf({ type: 'polygon', geometry: { parts: [[ring]] } }));
  });

  const index = yield* indexRegions(faces, share(0.95));
  const holes: [Region, Path][] = [];
  yield* inSlices(outsides, share(0.95), to, (ring) => {
    // The group's own faces, which its outside touches, are no larger than the group.
    const least = -signedRingArea(ring) * (1 + 1e-9);
    const holder = index.holderOf(ring.vertices[0], (face) => face.area > least);
    if (holder) holes.push([holder, ring]);
  });
  for (const [face, ring] of holes) {
    face.shape.geometry.parts[0].push(ring);
    face.area += signedRingArea(ring);
  }
  return faces;
}
