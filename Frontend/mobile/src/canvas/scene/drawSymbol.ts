import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import type { SymbolDrawing } from '@/theme/symbols';
import type { Pixel } from '../view';

/** As plain circles and lines, which a GPU draws in bulk. A path of them must be cut into triangles. */
export function drawSymbol(
  canvas: SkCanvas,
  { rings, lines }: SymbolDrawing,
  { x, y }: Pixel,
  size: number,
  paint: SkPaint,
): void {
  for (const ring of rings) canvas.drawCircle(x, y, ring * size, paint);
  for (const line of lines) {
    for (let i = 2; i < line.length; i += 2) {
      const [fromX, fromY] = [x + line[i - 2] * size, y + line[i - 1] * size];
      canvas.drawLine(fromX, fromY, x + line[i] * size, y + line[i + 1] * size, paint);
    }
  }
}
