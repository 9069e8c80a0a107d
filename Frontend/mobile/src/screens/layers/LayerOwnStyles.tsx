import type { Layer } from '@cad-gis-field/core/model';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components';
import { localDatabase } from '@/services/storage';
import { readOwnStyledIds } from '@/services/storage/layerContents';
import { dropOwnStyles } from '@/store/layerEdits';
import { queryKeys } from '@/store/queryClient';

/** Says why a new colour would not show, and offers the fix. */
export function LayerOwnStyles({ layer }: { layer: Layer }): ReactElement | null {
  const { t } = useTranslation();
  const { data: count } = useQuery({
    queryKey: [...queryKeys.features, 'ownStyled', layer.id],
    queryFn: async () => (await readOwnStyledIds(localDatabase, layer.id)).length,
    gcTime: 0,
  });
  if (!count) return null;
  return (
    <Card className="gap-2 p-3">
      <Text className="text-sm text-ink-soft">{t('layers.ownStyles.count', { count })}</Text>
      <Button
        variant="secondary"
        label={t('layers.ownStyles.drop')}
        onPress={() => dropOwnStyles(layer)}
      />
    </Card>
  );
}
