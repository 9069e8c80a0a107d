import { unitName } from '@cad-gis-field/core/crs';
import type { Grid } from '@cad-gis-field/core/model';
import { formatBearing, formatFixed, formatSigned } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { colors } from '@/theme';
import { classes } from '@/theme/classes';
import type { LiveGuidance } from './useGuidance';

interface Props {
  grid: Grid;
  guidance: LiveGuidance;
}

const INKS = {
  away: 'text-ink-strong',
  'on-point': 'text-success-deep',
  unconfirmed: 'text-warning-deep',
};
const GO_ICONS = {
  east: 'arrow-forward',
  west: 'arrow-back',
  north: 'arrow-up',
  south: 'arrow-down',
} as const;

function decimalsFor({ close, distance }: LiveGuidance): number {
  if (close) return 3;
  return distance < 10_000 ? 2 : 0;
}

export function DistanceFigure({ grid, guidance }: Props): ReactElement {
  const { t } = useTranslation();
  const value = formatFixed(guidance.distance, decimalsFor(guidance));
  const unit = unitName(grid);
  const fontSize = value.length + unit.length / 2 > 7 ? 48 : 68;
  return (
    <Text
      figures
      numberOfLines={1}
      // Already as large as the card allows.
      allowFontScaling={false}
      accessibilityHint={t('stakeout.distance')}
      className={classes(
        'text-center font-bold',
        guidance.stale ? 'text-outline' : INKS[guidance.verdict],
      )}
      style={{ fontSize, lineHeight: 80 }}
    >
      {value}
      <Text className="font-semibold text-ink-soft" style={{ fontSize: 26, lineHeight: 80 }}>
        {` ${unit}`}
      </Text>
    </Text>
  );
}

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  go?: keyof typeof GO_ICONS;
  stale: boolean;
}

function Figure({ label, value, unit, go, stale }: FigureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className={classes('flex-1 items-center py-2', unit && 'border-l border-rule')}
    >
      <Text className="text-sm font-medium text-ink-soft">{label}</Text>
      <Text
        figures
        numberOfLines={1}
        adjustsFontSizeToFit
        className={classes(
          'font-bold leading-7',
          value.length > 7 ? 'text-base' : 'text-xl',
          stale ? 'text-outline' : 'text-ink-strong',
        )}
      >
        {value}
        {unit && <Text className="text-sm font-medium text-ink-soft">{` ${unit}`}</Text>}
      </Text>
      <View className="min-h-5 flex-row items-center gap-1">
        {go && !stale && (
          <>
            <Icon name={GO_ICONS[go]} size={14} color={colors.primary.deep} />
            <Text className="text-sm font-semibold text-primary-deep">
              {t(`stakeout.go.${go}`)}
            </Text>
          </>
        )}
      </View>
    </View>
  );
}

/** The way to go: target minus position. */
export function OffsetFigures({ grid, guidance }: Props): ReactElement {
  const { t } = useTranslation();
  const { dE, dN, bearing, distance, stale } = guidance;
  const decimals = decimalsFor(guidance);
  const shows = (length: number): boolean => Number(formatFixed(length, decimals)) !== 0;
  return (
    <View className="flex-row border-t border-rule">
      <Figure
        label={t('stakeout.bearing')}
        value={bearing !== null && shows(distance) ? formatBearing(bearing) : '–'}
        stale={stale}
      />
      <Figure
        label={t('stakeout.dE')}
        value={formatSigned(dE, decimals)}
        unit={grid.units}
        go={shows(dE) ? (dE > 0 ? 'east' : 'west') : undefined}
        stale={stale}
      />
      <Figure
        label={t('stakeout.dN')}
        value={formatSigned(dN, decimals)}
        unit={grid.units}
        go={shows(dN) ? (dN > 0 ? 'north' : 'south') : undefined}
        stale={stale}
      />
    </View>
  );
}
