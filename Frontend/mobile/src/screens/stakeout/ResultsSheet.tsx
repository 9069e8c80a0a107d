import type { Grid, PointRecord, StakeoutResult } from '@cad-gis-field/core/model';
import { formatSigned } from '@cad-gis-field/core/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DetailRow, Sheet, Text } from '@/components';
import { ResultPill } from '@/components/stakeout/ResultPill';
import { recentTimeText } from '@/i18n/dateText';
import { accuracyText, lengthText } from '@/i18n/positionText';

interface Props {
  grid: Grid;
  target: PointRecord;
  results: StakeoutResult[];
  onClose: () => void;
}

export function ResultsSheet({ grid, target, results, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const rowsOf = (result: StakeoutResult): [string, string][] => [
    [t('stakeout.result.horizontal'), lengthText(result.horizDist, grid)],
    [t('stakeout.dE'), formatSigned(result.dE)],
    [t('stakeout.dN'), formatSigned(result.dN)],
    [t('stakeout.result.measuredE'), lengthText(result.measuredE, grid)],
    [t('stakeout.result.measuredN'), lengthText(result.measuredN, grid)],
    [t('position.details.accuracy'), accuracyText(result.accuracyM, grid)],
    [t('stakeout.result.tolerance'), lengthText(result.toleranceM / grid.metresPerUnit, grid)],
  ];
  return (
    <Sheet title={t('stakeout.result.title', { pointId: target.pointId })} onClose={onClose}>
      {results.map((result) => (
        <View key={result.id} className="gap-2 border-b border-rule pb-4">
          <View className="flex-row items-center justify-between gap-2">
            <Text role="heading" className="shrink font-bold">
              {recentTimeText(result.takenAt)}
            </Text>
            <ResultPill result={result} target={target} grid={grid} />
          </View>
          {rowsOf(result).map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
        </View>
      ))}
      <Text className="text-sm text-ink-soft">{t('stakeout.result.explanation')}</Text>
    </Sheet>
  );
}
