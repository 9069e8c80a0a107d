import { updated, type Change } from '@cad-gis-field/core/editing';
import { mayLabel } from '@cad-gis-field/core/parcelSearch';
import { useProjectStore } from '../projectStore';

/** The edits that take the label off each of the open project's layers that shows a private field. */
export function privateLabelRemovals(): Change {
  const { project, layers } = useProjectStore.getState();
  return layers.flatMap((layer) => {
    const { label, labelAttribute, ...style } = layer.style;
    const shown = label === 'attribute' ? labelAttribute : undefined;
    return shown !== undefined && !mayLabel(shown, project)
      ? [updated('layers', layer, { style })]
      : [];
  });
}
