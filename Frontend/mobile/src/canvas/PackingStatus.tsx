import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState, LoadingState } from '@/components';
import { refreshTiles, useProjectStore } from '@/store/projectStore';

/** Covers the canvas while its tiles are behind the records, so that nothing outdated is used. */
export function PackingStatus(): ReactElement | null {
  const { t } = useTranslation();
  const packing = useProjectStore((state) => state.packing);
  const failure = useProjectStore((state) => state.tileFailure);
  if (packing === undefined && !failure) return null;
  const percent = Math.floor(100 * (packing ?? 0));
  return (
    <View className="absolute inset-0 z-10 bg-white">
      {failure ? (
        <ErrorState error={failure} onRetry={refreshTiles} />
      ) : (
        <LoadingState message={t('drawing.canvas.packing', { percent })} />
      )}
    </View>
  );
}
