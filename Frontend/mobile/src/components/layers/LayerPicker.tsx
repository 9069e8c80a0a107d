import type { Layer } from '@cad-gis-field/core/model';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { isLayerVisible, useProjectStore } from '@/store/projectStore';
import { DockedSearch } from '../DockedSearch';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { LayerNoMatch } from './LayerNoMatch';
import { LayerSwatch } from './LayerSwatch';
import { layerSummary, useEntityCounts, useLayerFilter } from './useLayerList';

interface Props {
  title: string;
  /** The picker stays open until its parent stops rendering it. */
  onPick: (layer: Layer) => void;
  onClose: () => void;
  /** Ticked as the present choice. */
  selectedId?: string;
  /** Left off the list. */
  exceptId?: string;
}

/** Chooses one of the open project's layers. */
export function LayerPicker({ title, onPick, onClose, selectedId, exceptId }: Props): ReactElement {
  const layers = useProjectStore((state) => state.layers);
  const personal = useProjectStore((state) => state.personal);
  const counts = useEntityCounts();
  const offered = useMemo(() => layers.filter(({ id }) => id !== exceptId), [layers, exceptId]);
  const { matches, query, search } = useLayerFilter(offered);

  function rowOf(layer: Layer): ReactElement {
    const visible = isLayerVisible(layer, personal);
    return (
      <ListRow
        key={search ? undefined : layer.id}
        icon={() => <LayerSwatch color={layer.color} hollow={!visible} />}
        label={layer.name}
        detail={layerSummary(layer, counts?.get(layer.id) ?? 0, visible)}
        selected={layer.id === selectedId}
        onPress={() => onPick(layer)}
      />
    );
  }

  if (!search) {
    return (
      <Sheet title={title} onClose={onClose} contentClassName="gap-0 p-0">
        {matches.map(rowOf)}
      </Sheet>
    );
  }
  return (
    <Sheet list title={title} onClose={onClose} footer={<DockedSearch {...search} />}>
      {matches.length === 0 ? (
        <LayerNoMatch />
      ) : (
        <FlashList
          key={query}
          data={matches}
          keyExtractor={(layer) => layer.id}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => rowOf(item)}
        />
      )}
    </Sheet>
  );
}
