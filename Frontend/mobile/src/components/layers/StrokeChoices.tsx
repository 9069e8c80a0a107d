import { DEFAULT_LINE_WIDTH } from '@cad-gis-field/core/layers';
import { LINE_TYPES, type EntityStyle, type LineType } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line, Polygon } from 'react-native-svg';
import { colors } from '@/theme';
import { TileChoice } from './TileChoice';

export type Stroke = Pick<EntityStyle, 'lineWidth' | 'lineType' | 'filled'>;

interface Props {
  value: Stroke;
  /** Gets the one field that changed; undefined in it means "follow the layer". */
  onChange: (patch: Stroke) => void;
  /** For an entity: offers "Follow the layer" for each field. */
  canFollow?: boolean;
}

const PLAIN: Required<Stroke> = { lineWidth: DEFAULT_LINE_WIDTH, lineType: 'solid', filled: false };
const LINE_WIDTHS = [0.75, DEFAULT_LINE_WIDTH, 2, 3, 4, 6];
const SAMPLE_DASHES: Record<LineType, number[] | undefined> = {
  solid: undefined,
  dashed: [10, 5],
  dotted: [2, 4],
  dashdot: [12, 4, 2, 4],
};
const INK = colors.ink.DEFAULT;

function lineSample(length: number, width: number, type: LineType): ReactElement {
  return (
    <Svg width={length} height={8}>
      <Line
        x2={length}
        y1={4}
        y2={4}
        stroke={INK}
        strokeWidth={width}
        strokeDasharray={SAMPLE_DASHES[type]}
      />
    </Svg>
  );
}

function fillSample(filled: boolean): ReactElement {
  return (
    <Svg width={48} height={28}>
      <Polygon
        points="2,8 38,2 46,22 8,26"
        stroke={INK}
        strokeWidth={2}
        fill={INK}
        fillOpacity={filled ? 0.3 : 0}
      />
    </Svg>
  );
}

export function StrokeChoices({ value, onChange, canFollow }: Props): ReactElement {
  const { t } = useTranslation();
  const choiceOf = <Key extends keyof Stroke>(key: Key) => ({
    value: value[key] ?? (canFollow ? undefined : PLAIN[key]),
    onChange: (chosen: Stroke[Key]) => onChange({ [key]: chosen }),
    onFollow: canFollow ? () => onChange({ [key]: undefined }) : undefined,
  });
  return (
    <>
      <TileChoice
        {...choiceOf('lineWidth')}
        label={t('layers.style.lineWidth')}
        columns={LINE_WIDTHS.length}
        options={LINE_WIDTHS.map((width) => ({
          value: width,
          label: t('layers.style.widthOf', { width }),
          picture: lineSample(30, width, 'solid'),
        }))}
      />
      <TileChoice
        {...choiceOf('lineType')}
        label={t('layers.style.lineType')}
        columns={LINE_TYPES.length}
        options={LINE_TYPES.map((type) => ({
          value: type,
          label: t(`layers.lineTypes.${type}`),
          picture: lineSample(56, 2, type),
        }))}
      />
      <TileChoice
        {...choiceOf('filled')}
        label={t('layers.style.fill')}
        columns={2}
        options={[false, true].map((filled) => ({
          value: filled,
          label: t(filled ? 'layers.style.filled' : 'layers.style.unfilled'),
          picture: fillSample(filled),
        }))}
      />
    </>
  );
}
