import type { Feature } from '../editing';
import { containsPoint, crossesItself, type Bounds } from '../geometry';
import type { Coord, Shape, ShapeOf } from '../model';
import { facesOf } from './faces';
import { attributeNumbers, labelRegions, labelsOf, type Label, type Labelling } from './labels';
import { placeInside } from './placeInside';
import { indexRegions, regionOf, type Region, type RegionIndex } from './regions';
import { inSlices, type Work } from './work';

/** Two ends that each miss their corner by 5 mm, in coordinates rounded to the millimetre. */
const REACH_M = 0.012;

export interface Drawing {
  /** What is on the boundary layers. */
  boundaries: Feature[];
  /** What is on the label layer. */
  labels: Feature[];
  /** The parcels that the project has, on any layer. */
  parcels: Feature[];
  metresPerUnit: number;
}

interface Candidate extends Region {
  /** The drawn polygon that would become the parcel; absent where a new one is needed. */
  feature?: Feature;
}

export type Outline = Candidate & Labelling & { selfCrossing: boolean };

export interface FoundOutlines {
  /** Those with one number that is surely theirs. */
  numbered: Outline[];
  /** Those with no label, several or a doubtful one. */
  unsettled: Outline[];
  /** How many outlines are parcels already. */
  known: number;
  /** Every outline over an area, for a picture. */
  surroundingsOf: (area: Bounds) => Shape[];
}

const insideOf = ({ shape }: Region): Coord => placeInside(shape.geometry.parts[0]);

function coincide(a: Region, b: Region, reach: number): boolean {
  const girth = 2 * (a.bounds[2] - a.bounds[0] + a.bounds[3] - a.bounds[1]);
  return (
    a.bounds.every((side, i) => Math.abs(side - b.bounds[i]) <= reach) &&
    Math.abs(a.area - b.area) <= reach * girth
  );
}

function* polygonsOf(features: Feature[], done: number): Work<Candidate[]> {
  const polygons: Candidate[] = [];
  yield* inSlices(features, done, done, (feature) => {
    if (feature.entity.type === 'polygon') polygons.push({ ...regionOf(feature.entity), feature });
  });
  return polygons;
}

/** An outline is often drawn twice, as a line and as a hatch. */
function* drawnOutlines(boundaries: Feature[], reach: number): Work<Candidate[]> {
  const all = yield* polygonsOf(boundaries, 0);
  const index = yield* indexRegions(all, 0.02);
  const kept = new Set(all.filter(({ feature }) => feature?.parcel));
  yield* inSlices(all, 0.02, 0.05, (outline) => {
    const inside = insideOf(outline);
    const isCopy = (other: Candidate): boolean =>
      kept.has(other) && coincide(outline, other, reach);
    if (!index.holderOf(inside, isCopy)) kept.add(outline);
  });
  return [...kept];
}

/** A closed outline gives way to its faces where loose lines part it among several numbers. */
function* withFaces(
  drawn: Candidate[],
  faces: Region[],
  labels: Label[],
  reach: number,
): Work<Candidate[]> {
  if (drawn.length === 0) return faces;
  const labelled = yield* labelRegions(labels, yield* indexRegions(faces, 0.75), reach, 0.75, 0.8);
  const index = yield* indexRegions(drawn, 0.8);
  const hosts: (Candidate | undefined)[] = [];
  const labelledFaces = new Map<Candidate, number>();
  yield* inSlices(faces, 0.8, 0.82, (face) => {
    const host = index.holderOf(insideOf(face));
    hosts.push(host);
    if (host && labelled.has(face)) labelledFaces.set(host, (labelledFaces.get(host) ?? 0) + 1);
  });
  const givesWay = (host?: Candidate): boolean =>
    !host || (!host.feature?.parcel && (labelledFaces.get(host) ?? 0) > 1);
  return drawn.filter((host) => !givesWay(host)).concat(faces.filter((_, i) => givesWay(hosts[i])));
}

/** A closed outline round numbered ones leaves their land out, which takes a new polygon. */
function withoutEnclaves(
  outline: Candidate,
  index: RegionIndex<Candidate>,
  isNumbered: (other: Candidate) => boolean,
): Candidate {
  const { shape, bounds, area } = outline;
  if (!outline.feature || shape.geometry.parts.length > 1) return outline;
  const holes = index.near(bounds).flatMap((inner) => {
    const within = inner.bounds.every((side, i) => (i < 2 ? side >= bounds[i] : side <= bounds[i]));
    if (!within || inner.area >= area || !isNumbered(inner)) return [];
    const isLarger = (other: Candidate): boolean => other.area > inner.area && isNumbered(other);
    const isEnclave = index.holderOf(insideOf(inner), isLarger) === outline;
    return isEnclave ? inner.shape.geometry.parts.map((rings) => rings[0]) : [];
  });
  if (holes.length === 0) return outline;
  const holed: ShapeOf<'polygon'> = {
    type: 'polygon',
    geometry: { parts: [shape.geometry.parts[0].concat(holes)] },
  };
  return crossesItself(holed) ? outline : regionOf(holed);
}

/** By its outline or, where that has been edited since, by its place and number. */
function isMade(outline: Outline, parcel: Candidate, reach: number): boolean {
  const number = parcel.feature?.parcel?.parcelNumber ?? '';
  const alike = outline.numbers.includes(number) || coincide(outline, parcel, reach);
  return alike && containsPoint(parcel.shape, insideOf(outline));
}

/** The parcels that a drawing's outlines and labels describe. It changes nothing. */
export function* findOutlines(drawing: Drawing): Work<FoundOutlines> {
  const { boundaries, parcels, metresPerUnit } = drawing;
  const reach = REACH_M / metresPerUnit;
  let candidates = yield* drawnOutlines(boundaries, reach);
  const labels = yield* labelsOf(drawing.labels, 0.05);
  const shapes = boundaries.map(({ entity }) => entity);
  if (shapes.some(({ type }) => type === 'polyline' || type === 'arc' || type === 'circle')) {
    const faces = yield* facesOf(shapes, reach, 0.05, 0.75);
    candidates = yield* withFaces(candidates, faces, labels, reach);
  }

  const index = yield* indexRegions(candidates, 0.82);
  const labellings = yield* labelRegions(labels, index, reach, 0.82, 0.92);
  const numberIn = attributeNumbers();
  yield* inSlices(candidates, 0.92, 0.93, (candidate) => {
    const number = candidate.feature && numberIn(candidate.feature.entity.attributes);
    if (number && !labellings.has(candidate)) {
      labellings.set(candidate, { numbers: [number], doubtful: false });
    }
  });

  const isNumbered = (one: Candidate): boolean => labellings.has(one) || !!one.feature?.parcel;
  const known = yield* indexRegions(yield* polygonsOf(parcels, 0.93), 0.93);
  const found: FoundOutlines = {
    numbered: [],
    unsettled: [],
    known: 0,
    surroundingsOf: (area) => index.near(area).map(({ shape }) => shape),
  };
  yield* inSlices(candidates, 0.93, 1, (candidate) => {
    if (candidate.feature?.parcel) return void found.known++;
    const labelling = labellings.get(candidate);
    const outline = {
      ...(labelling ? withoutEnclaves(candidate, index, isNumbered) : candidate),
      ...(labelling ?? { numbers: [], doubtful: false }),
      selfCrossing: candidate.feature !== undefined && crossesItself(candidate.shape),
    };
    const made = known.near(outline.bounds).some((parcel) => isMade(outline, parcel, reach));
    if (made) found.known++;
    else if (outline.numbers.length === 1 && !outline.doubtful) found.numbered.push(outline);
    else found.unsettled.push(outline);
  });
  return found;
}
