import { ClipOp } from '@shopify/react-native-skia';
import { colors } from '@/theme';
import { SYMBOLS } from '@/theme/symbols';
import { toPixel, type Pixel } from '../view';
import type { Mark } from './mark';
import type { Pen } from './pen';
import { SNAP_MARKERS } from './snapMarkers';

const RADIUS = 48;
const ZOOM = 2;
/** From the finger to the loupe's centre: clear of a gloved thumb. */
const LIFT = 104;
const LABEL_ROOM = 28;

function centreFor(finger: Pixel, width: number): Pixel {
  const x = Math.min(Math.max(finger.x, RADIUS + 4), width - RADIUS - 4);
  const lowest = RADIUS + LABEL_ROOM;
  if (finger.y - LIFT >= lowest) return { x, y: finger.y - LIFT };
  // No room above, so it steps aside.
  return { x: finger.x + (finger.x > width / 2 ? -1 : 1) * (LIFT + 16), y: lowest };
}

/** `drawBeneath` draws what is to be enlarged, in the view's own pixels. */
export function drawLoupe(
  pen: Pen,
  { at, finger, marker, label }: Extract<Mark, { kind: 'loupe' }>,
  drawBeneath: () => void,
): void {
  const { canvas, studio, view } = pen;
  const aimed = toPixel(view, at[0], at[1]);
  const centre = centreFor(toPixel(view, finger[0], finger[1]), view.width);
  const rect = {
    x: centre.x - RADIUS,
    y: centre.y - RADIUS,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
  };
  const ink = marker ? colors.target : colors.primary.deep;

  pen.disc({ ...centre, y: centre.y + 2 }, RADIUS + 3, studio.fill(colors.ink.strong, 0.2));
  pen.disc(centre, RADIUS, studio.fill(colors.white));
  canvas.save();
  canvas.clipRRect({ rect, rx: RADIUS, ry: RADIUS }, ClipOp.Intersect, true);
  canvas.translate(centre.x - aimed.x * ZOOM, centre.y - aimed.y * ZOOM);
  canvas.scale(ZOOM, ZOOM);
  drawBeneath();
  canvas.restore();
  pen.symbols(SYMBOLS.cross, [centre], RADIUS, studio.stroke(ink, 0.75));
  if (marker) pen.symbols(SNAP_MARKERS[marker], [centre], 13, studio.stroke(ink, 3));
  pen.disc(centre, RADIUS, studio.stroke(ink, 2));
  if (label) pen.pill(label, { x: centre.x, y: centre.y - RADIUS - 8 }, ink);
}
