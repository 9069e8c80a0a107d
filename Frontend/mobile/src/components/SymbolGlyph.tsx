import type { SymbolId } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { SYMBOLS } from '@/theme/symbols';

interface Props {
  symbolId: SymbolId;
  size: number;
  color: string;
}

export function SymbolGlyph({ symbolId, size, color }: Props): ReactElement {
  const { rings, lines } = SYMBOLS[symbolId];
  return (
    <Svg width={size} height={size} viewBox="-1.2 -1.2 2.4 2.4">
      <G fill="none" stroke={color} strokeWidth={0.18} strokeLinejoin="round" strokeLinecap="round">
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
