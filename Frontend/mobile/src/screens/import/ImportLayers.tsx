import type { Layer } from '@cad-gis-field/core/model';
import { layerJoined, type PreviewLayer } from '@cad-gis-field/formats/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CountDisc, DetailSection } from '@/components';
import { CheckRow } from '@/components/CheckRow';
import { setImportOptions, useImportStore } from '@/store/importStore';
import { isLayerVisible, useProjectStore } from '@/store/projectStore';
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
  const personal = useProjectStore((state) => state.personal);
  const allTaken = leftOut.length === 0;

  function noteOf({ name, visible, locked }: PreviewLayer): string | undefined {
    const joined = layerJoined(projectLayers, name);
    if (joined?.locked) return t('import.layers.joinsLocked');
    if (joined) {
      const isShown = isLayerVisible(joined, personal);
      return t(isShown ? 'import.layers.joins' : 'import.layers.joinsHidden');
    }
    if (visible === false) return t('import.layers.hidden');
    return locked ? t('import.layers.locked') : undefined;
  }

  function rowOf(layer: PreviewLayer): ReactElement {
    const { name } = layer;
    const taken = !leftOut.includes(name);
    return (
      <CheckRow
        key={name}

        checked={taken}
        accessibilityLabel={t('import.layers.row', { name, entities: countText([layer]) })}
        onPress={() =>
          setImportOptions({
            leftOut: taken ? [...leftOut, name] : leftOut.filter((other) => other !== name),
          })
        }
        leading={<CountDisc count={layer.entities.length} />}
        label={name}
        detail={noteOf(layer)}
      />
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
