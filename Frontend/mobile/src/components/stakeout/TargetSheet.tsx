import { distanceBetween } from '@cad-gis-field/core/geometry';
import type { Grid, PointRecord } from '@cad-gis-field/core/model';
import { matchingTargets } from '@cad-gis-field/core/stakeout';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Targets } from '@/hooks/useTargets';
import { lengthText } from '@/i18n/positionText';
import { readLivePosition } from '@/store/livePosition';
import { DockedSearch } from '../DockedSearch';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ResultPill } from './ResultPill';

interface Props {
  grid: Grid;
  targets: Targets;
  chosen?: PointRecord;
  onChoose: (point: PointRecord) => void;
  onClose: () => void;
}

const ROWS_ABOVE_CHOSEN = 2;

/** The points to choose from, each with its distance and how it was staked. */
export function TargetSheet({ grid, targets, chosen, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const points = useMemo(() => matchingTargets(targets.points, query), [targets.points, query]);
  // Taken once, so that rows hold still under the thumb.
  const [here] = useState(() => readLivePosition().position?.coord);
  const firstRow = chosen && !query ? points.indexOf(chosen) - ROWS_ABOVE_CHOSEN : 0;

  function renderRow({ item }: { item: PointRecord }): ReactElement {
    const result = targets.results.get(item.id)?.[0];
    const distance = here && lengthText(distanceBetween(here, [item.e, item.n]), grid, 1);
    const away = distance && t('stakeout.away', { distance });
    return (
      <ListRow
        label={item.pointId}
        detail={[away, item.code, item.description].filter(Boolean).join(' · ')}
        selected={item.id === chosen?.id}
        trailing={
          result && (
            <View className="items-end gap-0.5">
              <ResultPill result={result} target={item} grid={grid} />
              <Text figures className="text-xs text-ink-soft">
                {t('stakeout.result.off', { distance: lengthText(result.horizDist, grid) })}
              </Text>
            </View>
          )
        }
        onPress={() => {
          onChoose(item);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet
      list
      title={t('stakeout.choose')}
      onClose={onClose}
      footer={<DockedSearch label={t('stakeout.search')} value={typed} onChange={setTyped} />}
    >
      {points.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('stakeout.noMatch')}
          message={t('stakeout.noMatchHint')}
        />
      ) : (
        <FlashList
          key={query}
          data={points}
          initialScrollIndex={firstRow > 0 ? firstRow : undefined}
          keyExtractor={(point) => point.id}
          keyboardShouldPersistTaps="handled"
          renderItem={renderRow}
        />
      )}
    </Sheet>
  );
}
