import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

export function satelliteGlyph({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G transform="rotate(-45 10 10)" fill={color}>
        <Rect x={7} y={5.5} width={6} height={9} rx={1.5} />
        <Rect x={-0.5} y={7.5} width={6} height={5} rx={0.8} />
        <Rect x={14.5} y={7.5} width={6} height={5} rx={0.8} />
      </G>
      <Path
        d="M13 18a5 5 0 0 0 5-5M13 22a9 9 0 0 0 9-9"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
