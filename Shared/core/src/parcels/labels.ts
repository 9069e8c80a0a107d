import type { Feature } from '../editing';
import {
  boundsAround,
  boundsCentre,
  boundsOfCoords,
  distanceToEdge,
  edgesOf,
  shapeBounds,
} from '../geometry';
import type { Attributes, Coord } from '../model';
import { textCorners } from '../tiles';
import { namesAreaUnit } from './registeredArea';
import type { Region, RegionIndex } from './regions';
import { numberFieldsOfLabel, parcelNumberOf } from './registers';
import { inSlices, type Work } from './work';

export interface Label {
  number: string;
  /** Where it is inserted. */
  at: Coord;
  /** Where it is seen to be. */
  middle: Coord;
  height: number;
}

/** Reads parcel numbers from attributes, judging each set of names once. */
export function attributeNumbers(): (attributes: Attributes) => string | undefined {
  const fieldsByNames = new Map<string, string[]>();
  return (attributes) => {
    const names = Object.keys(attributes);
    const key = names.join('\n');
    if (!fieldsByNames.has(key)) fieldsByNames.set(key, numberFieldsOfLabel(names));
    return parcelNumberOf(attributes, fieldsByNames.get(key) as string[]);
  };
}

/** A label often gives the area too, on a line of its own. */
const withoutArea = (text: string): string =>
  text
    .split('\n')
    .filter((line) => !namesAreaUnit(line))
    .join(' ')
    .trim();

/** Texts, and whatever came from a block with a number among its attributes. */
export function* labelsOf(features: Feature[], done: number): Work<Label[]> {
  const numberIn = attributeNumbers();
  const labels: Label[] = [];
  const shownBlocks = new Set<string>();
  const unseen: [block: string, label: Label][] = [];
  yield* inSlices(features, done, done, ({ entity, point }) => {
    const block = JSON.stringify(entity.attributes);
    const tagged = numberIn(entity.attributes);
    // A block's other texts may stand well away from its number.
    if (entity.type === 'text' && (!tagged || tagged.includes(entity.text.trim()))) {
      const number = tagged ?? withoutArea(entity.text);
      if (!number) return;
      const { position: at, height } = entity.geometry;
      labels.push({
        number,
        at,
        middle: boundsCentre(boundsOfCoords(textCorners(entity))),
        height,
      });
      shownBlocks.add(block);
      return;
    }
    // A point with no attributes was numbered by the import, not by the drawing.
    const number = tagged ?? (block === '{}' ? undefined : point?.pointId);
    if (!number) return;
    const at = boundsCentre(shapeBounds(entity));
    unseen.push([block, { number, at, middle: at, height: 0 }]);
  });
  return labels.concat(unseen.flatMap(([block, label]) => (shownBlocks.has(block) ? [] : label)));
}

export interface Labelling {
  numbers: string[];
  /** A number here could as well be a neighbour's. */
  doubtful: boolean;
}

interface Claim {
  number: string;
  regions: Region[];
  /** False where the label only touches the regions. */
  inside: boolean;
}

const comesWithin = ({ shape }: Region, at: Coord, distance: number): boolean =>
  edgesOf(shape).some((edge) => distanceToEdge(edge, at) <= distance);

function claimOf(label: Label, index: RegionIndex<Region>, reach: number): Claim {
  const { number, at, middle, height } = label;
  const [first, second] = [index.holderOf(at), index.holderOf(middle)];
  const holders = new Set<Region>();
  if (second && !comesWithin(second, middle, reach)) holders.add(second);
  if (first && !holders.has(first) && !comesWithin(first, at, reach)) holders.add(first);
  if (holders.size > 0) return { number, regions: [...holders], inside: true };
  const touching = (place: Coord, distance: number): Region[] =>
    index.near(boundsAround(place, distance)).filter((near) => comesWithin(near, place, distance));
  const regions = new Set([...touching(at, reach), ...touching(middle, Math.max(reach, height))]);
  return { number, regions: [...regions], inside: false };
}

/** Gives each label to the region it is in. One between regions goes to the one without a label. */
export function* labelRegions(
  labels: Label[],
  index: RegionIndex<Region>,
  reach: number,
  from: number,
  to: number,
): Work<Map<Region, Labelling>> {
  const labellings = new Map<Region, Labelling>();
  function give(region: Region, number: string, doubtful = false): void {
    const labelling = labellings.get(region);
    if (!labelling) labellings.set(region, { numbers: [number], doubtful });
    else if (!labelling.numbers.includes(number)) labelling.numbers.push(number);
  }

  const open = new Set<Claim>();
  const claimsOn = new Map<Region, Claim[]>();
  yield* inSlices(labels, from, to, (label) => {
    const claim = claimOf(label, index, reach);
    if (claim.inside && claim.regions.length === 1) return give(claim.regions[0], claim.number);
    open.add(claim);
    for (const region of claim.regions) {
      if (!claimsOn.get(region)?.push(claim)) claimsOn.set(region, [claim]);
    }
  });

  const freeOf = (claim: Claim): Region[] => claim.regions.filter((one) => !labellings.has(one));
  const isRepeat = ({ regions, number }: Claim): boolean =>
    regions.some((region) => labellings.get(region)?.numbers.includes(number));
  // Each label that settles may settle its neighbour's, all along a row of narrow parcels.
  for (let round = [...open]; round.length > 0;) {
    yield to;
    const settled = round
      .filter((claim) => open.has(claim) && !isRepeat(claim) && freeOf(claim).length === 1)
      .map((claim) => ({ claim, region: freeOf(claim)[0] }));
    for (const { claim, region } of settled) {
      open.delete(claim);
      give(region, claim.number);
    }
    round = settled.flatMap(({ region }) => claimsOn.get(region) ?? []);
  }

  const undecided = [...open]
    .filter((claim) => !isRepeat(claim))
    .map((claim) => ({ claim, free: freeOf(claim) }));
  for (const { claim, free } of undecided) {
    for (const region of free) give(region, claim.number, true);
    if (free.length === 0 && claim.inside) give(claim.regions[0], claim.number);
  }
  return labellings;
}
