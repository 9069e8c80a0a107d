import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { useTransferStore } from '@/store/layerTransfers';
import { isLayerVisible, selectActiveLayer, useProjectStore } from '@/store/projectStore';
import { colors, shadows } from '@/theme';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { LayerSwatch } from './LayerSwatch';

/** Names the layer being drawn on, and whatever stands in the way of drawing. */
export function ActiveLayerPill({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const layer = useProjectStore(selectActiveLayer);
  const hidden = useProjectStore(({ personal }) => !!layer && !isLayerVisible(layer, personal));
  const progress = useTransferStore((state) => state.progress);
  if (!layer) return null;

  const name = [
    t('layers.pill.name', { layer: layer.name }),
    hidden && t('layers.states.hidden'),
    layer.locked && t('layers.states.locked'),
  ];
  return (
    <Pressable
      role="button"
      aria-label={name.filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={shadows.floating}
      className="min-h-12 max-w-full shrink flex-row items-center gap-2 self-start rounded-lg bg-white px-3 active:bg-rule"
    >
      <Icon name="layers-outline" size={22} color={colors.primary.deep} />
      <LayerSwatch color={layer.color} size={14} hollow={hidden} />
      <Text figures={progress !== undefined} numberOfLines={1} className="shrink font-semibold">
        {progress === undefined
          ? layer.name
          : t('layers.working', { percent: Math.round(progress * 100) })}
      </Text>
      {(hidden || layer.locked) && (
        <Pill
          tone="pending"
          icon={hidden ? 'eye-off' : 'lock-closed'}
          label={t(hidden ? 'layers.pill.hidden' : 'layers.pill.locked')}
        />
      )}
      <Icon name="chevron-down" size={18} color={colors.ink.soft} />
    </Pressable>
  );
}
