import { unitName } from '@cad-gis-field/core/crs';
import type { Grid, PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { isCurrentResult } from '@cad-gis-field/core/stakeout';
import { formatFixed, formatSigned } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, DetailRow, Text } from '@/components';
import { ResultPill } from '@/components/stakeout/ResultPill';
import { recentTimeText } from '@/i18n/dateText';

interface Props {
  grid: Grid;
  point: PointRecord;
  result: StakeoutResult;
}

export function ResultDetails({ grid, point, result }: Props): ReactElement {
  const { t } = useTranslation();
  const length = (value: string): string => t('points.length', { value, unit: unitName(grid) });
  const rows = [
    ['measuredE', length(formatFixed(result.measuredE))],
    ['measuredN', length(formatFixed(result.measuredN))],
    ['dE', length(formatSigned(result.dE))],
    ['dN', length(formatSigned(result.dN))],
    ['deviation', length(formatFixed(result.horizDist))],
    [
      'accuracy',
      result.accuracyM === null
        ? t('points.unknown')
        : t('points.result.accuracyValue', { value: formatFixed(result.accuracyM) }),
    ],
    ['time', recentTimeText(result.takenAt)],
  ] as const;

  return (
    <View className="gap-2 border-t border-rule pt-4">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" className="shrink font-bold">
          {t('points.result.title')}
        </Text>
        <ResultPill target={point} result={result} grid={grid} />
      </View>
      {!isCurrentResult(result, point) && (
        <Banner tone="warning" message={t('points.result.movedHint')} />
      )}
      {rows.map(([name, value]) => (
        <DetailRow key={name} label={t(`points.result.${name}`)} value={value} />
      ))}
    </View>
  );
}
