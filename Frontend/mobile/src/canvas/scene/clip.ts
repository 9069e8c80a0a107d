/** Left, top, right and bottom, in pixels. */
export type PixelBox = [number, number, number, number];

function clipToSide(points: number[], axis: number, limit: number, sign: number): number[] {
  const kept: number[] = [];
  let before = 0;
  for (let i = 0; i < points.length; i += 2) {
    const depth = (points[i + axis] - limit) * sign;
    if (i > 0 && depth >= 0 !== before >= 0) {
      const share = before / (before - depth);
      kept.push(
        points[i - 2] + (points[i] - points[i - 2]) * share,
        points[i - 1] + (points[i + 1] - points[i - 1]) * share,
      );
    }
    if (depth >= 0) kept.push(points[i], points[i + 1]);
    before = depth;
  }
  return kept;
}

/**
 * Cuts an x, y polyline to a box, running along the border where it was outside, so that a ring
 * stays a ring. Far ends would lose their digits in Skia's 32 bits, and take long to dash.
 */
export function clipToBox(points: number[], [left, top, right, bottom]: PixelBox): number[] {
  const across = clipToSide(clipToSide(points, 0, left, 1), 0, right, -1);
  return clipToSide(clipToSide(across, 1, top, 1), 1, bottom, -1);
}
