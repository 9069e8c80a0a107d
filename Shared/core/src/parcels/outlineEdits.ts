import { addParcel, addShape, setParcel, type Edit, type Placement } from '../editing';
import type { Outline } from './findOutlines';

/** A drawn outline becomes the parcel where it is. Any other gets a new polygon, at `place()`. */
export function outlineEdits(
  { feature, shape }: Outline,
  parcelNumber: string,
  metresPerUnit: number,
  place: () => Placement,
): Edit[] {
  if (feature) return setParcel(feature, { parcelNumber }, metresPerUnit);
  const polygon = addShape(place(), shape);
  return [polygon, addParcel(polygon.after, { parcelNumber }, metresPerUnit)];
}
