import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { startVertexEdit } from '@/store/drawing/cornerEdits';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { deleteSelection, startMove } from '@/store/drawing/selectionEdits';
import type { SheetName } from '../sheets/DrawingSheets';
import { DockButton } from './DockButton';
import { BOX_GLYPH, VERTICES_GLYPH } from './glyphs';

const { setState } = useDrawingStore;

interface Props {
  onSheet: (sheet: SheetName) => void;
  onStakeOut: () => void;
}

/** How to select, and what can be done with the selection. */
export function SelectionActions({ onSheet, onStakeOut }: Props): ReactElement {
  const { t } = useTranslation();
  const count = useDrawingStore((state) => state.selection.length);
  const hasPoint = useDrawingStore((state) => state.selected.some(({ point }) => point));
  const picksSeveral = useDrawingStore((state) => state.picksSeveral);
  const boxing = useDrawingStore((state) => state.operation?.kind === 'box');

  return (
    <View className="flex-row gap-0.5 rounded-lg bg-field">
      <DockButton
        icon="checkmark-done"
        label={t('drawing.select.several')}
        on={picksSeveral}
        onPress={() => setState({ picksSeveral: !picksSeveral })}
      />
      {count === 1 && !picksSeveral ? (
        <DockButton
          icon="create-outline"
          label={t('drawing.select.edit')}
          accessibilityLabel={t('drawing.select.editLabel')}
          onPress={() => onSheet('properties')}
        />
      ) : (
        <DockButton
          icon={BOX_GLYPH}
          label={t('drawing.select.box')}
          on={boxing}
          onPress={() => setState({ operation: boxing ? undefined : { kind: 'box' } })}
        />
      )}
      {count > 0 && (
        <>
          <DockButton
            icon="move"
            label={t('drawing.select.move')}
            onPress={() => inOrder(startMove)}
          />
          {hasPoint ? (
            <DockButton
              icon="flag-outline"
              label={t('drawing.select.stake')}
              onPress={onStakeOut}
            />
          ) : (
            <DockButton
              icon={VERTICES_GLYPH}
              label={t('drawing.select.vertices')}
              disabled={count > 1}
              onPress={() => inOrder(startVertexEdit)}
            />
          )}
          <DockButton
            icon="layers-outline"
            label={t('drawing.select.layer')}
            onPress={() => onSheet('selectionLayer')}
          />
          <DockButton
            destructive
            icon="trash-outline"
            label={t('common.delete')}
            onPress={() => inOrder(deleteSelection)}
          />
        </>
      )}
    </View>
  );
}
