import type { SymbolId } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { SYMBOLS, type SymbolDrawing } from '@/theme/symbols';

interface Look {
  size: number;
  color: string;
}

/** One of the canvas's own little drawings, for a button or a list. */
export function StrokeGlyph({
  drawing: { rings, lines },
  weight,
  size,
  color,
}: Look & { drawing: SymbolDrawing; weight: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-1.2 -1.2 2.4 2.4">
      <G
        fill="none"
        stroke={color}
        strokeWidth={weight}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        {rings.map((radius) => (
          <Circle key={radius} r={radius} />
        ))}
        {lines.map((line) => (
          <Polyline key={line.join()} points={line.join(' ')} />
        ))}
      </G>
    </Svg>
  );
}

export function SymbolGlyph({ symbolId, ...look }: Look & { symbolId: SymbolId }): ReactElement {
  return <StrokeGlyph drawing={SYMBOLS[symbolId]} weight={0.18} {...look} />;
}
