import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { restoreVisibility } from '@/store/layerActions';
import { useTransferStore } from '@/store/layerTransfers';
import { isLayerVisible, useProjectStore } from '@/store/projectStore';
import { colors } from '@/theme';

/** Over the list while layers are isolated, with the way back. */
export function IsolationBar(): ReactElement | null {
  const { t } = useTranslation();
  const layers = useProjectStore((state) => state.layers);
  const personal = useProjectStore((state) => state.personal);
  if (!personal.beforeIsolation) return null;
  const shown = layers.filter((layer) => isLayerVisible(layer, personal)).length;
  return (
    <View className="flex-row items-center gap-2 border-b border-rule bg-warning-wash pl-4 pr-1">
      <Icon name="contract-outline" size={20} color={colors.warning.deep} />
      <Text className="flex-1 text-sm font-semibold text-warning-deep">
        {t('layers.isolated', { shown, total: layers.length })}
      </Text>
      <Button variant="quiet" label={t('layers.restore')} onPress={restoreVisibility} />
    </View>
  );
}

/** Over the list while a large layer is being deleted, merged or brought back. */
export function TransferBar(): ReactElement | null {
  const { t } = useTranslation();
  const progress = useTransferStore((state) => state.progress);
  if (progress === undefined) return null;
  const percent = Math.round(progress * 100);
  const label = t('layers.working', { percent });
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} className="bg-primary-wash">
      <Text figures className="px-4 py-3 text-sm font-semibold text-primary-deep">
        {label}
      </Text>
      <View className="h-1 bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
