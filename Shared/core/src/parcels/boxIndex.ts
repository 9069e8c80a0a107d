import type { Bounds } from '../geometry';
import Flatbush from 'flatbush';
import { inSlices, type Work } from './work';

/** Gives the positions of the boxes that overlap one. */
export type BoxSearch = (box: Bounds) => number[];

export function* indexBoxes(boxes: Bounds[], done: number): Work<BoxSearch> {
  if (boxes.length === 0) return () => [];
  const index = new Flatbush(boxes.length);
  yield* inSlices(boxes, done, done, (box) => index.add(box[0], box[1], box[2], box[3]));
  index.finish();
  return (box) => index.search(box[0], box[1], box[2], box[3]);
}
