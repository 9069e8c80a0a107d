import { highlightRanges } from '@cad-gis-field/core/parcelSearch';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { colors } from '@/theme';

const MATCH = { backgroundColor: colors.match, color: colors.ink.strong };

/** Goes inside a `Text`, whose type it keeps. */
export function Highlighted({ text, sought }: { text: string; sought: string[] }): ReactElement {
  const ranges = highlightRanges(text, sought);
  return (
    <>
      {ranges.flatMap(([start, end], index) => [
        text.slice(ranges[index - 1]?.[1] ?? 0, start),
        <Text key={start} style={MATCH}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </>
  );
}
