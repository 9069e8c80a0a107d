import type { Layer } from '@cad-gis-field/core/model';
import { layerJoined, type PreviewLayer } from '@cad-gis-field/formats/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button, CountDisc, DetailSection, Icon, Text } from '@/components';
import { setImportOptions, useImportStore } from '@/store/importStore';
import { colors } from '@/theme';
import { PagedRows } from './PagedRows';
import { countText } from './wording';

interface Props {
  layers: PreviewLayer[];
  projectLayers: Layer[];
}

const FEW_LAYERS = 3;

export function ImportLayers({ layers, projectLayers }: Props): ReactElement {
  const { t } = useTranslation();
  const leftOut = useImportStore((state) => state.leftOut);
  const allTaken = leftOut.length === 0;

  function noteOf({ name, visible, locked }: PreviewLayer): string | undefined {
    if (layerJoined(projectLayers, name)) return t('import.layers.joins');
    if (visible === false) return t('import.layers.hidden');
    return locked ? t('import.layers.locked') : undefined;
  }

  function rowOf(layer: PreviewLayer): ReactElement {
    const { name } = layer;
    const taken = !leftOut.includes(name);
    const note = noteOf(layer);
    return (
      <Pressable
        key={name}
        role="checkbox"
        aria-checked={taken}
        aria-label={t('import.layers.row', { name, entities: countText([layer]) })}
        onPress={() =>
          setImportOptions({
            leftOut: taken ? [...leftOut, name] : leftOut.filter((other) => other !== name),
          })
        }
        className="min-h-14 flex-row items-center gap-3 border-t border-rule py-1 active:bg-rule"
      >
        <CountDisc count={layer.entities.length} />
        <View className="flex-1">
          <Text numberOfLines={2} className="font-semibold">
            {name}
          </Text>
          {note && <Text className="text-sm text-ink-soft">{note}</Text>}
        </View>
        <Icon
          name={taken ? 'checkbox' : 'square-outline'}
          size={28}
          color={taken ? colors.primary.DEFAULT : colors.outline}
        />
      </Pressable>
    );
  }

  return (
    <DetailSection icon="layers-outline" title={t('import.layers.title')}>
      {layers.length > FEW_LAYERS && (
        <Button
          variant="secondary"
          label={t(allTaken ? 'import.layers.none' : 'import.layers.all')}
          onPress={() =>
            setImportOptions({ leftOut: allTaken ? layers.map(({ name }) => name) : [] })
          }
        />
      )}
      <PagedRows items={layers} renderItem={rowOf} />
    </DetailSection>
  );
}
