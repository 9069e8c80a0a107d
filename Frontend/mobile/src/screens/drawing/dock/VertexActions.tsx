import { isRemovable, type Handle } from '@cad-gis-field/core/tools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Camera } from '@/canvas';
import { editHandle, stepHandle } from '@/store/drawing/cornerEdits';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { setPersonal, useProjectStore } from '@/store/projectStore';
import { showProblem } from '@/store/toastStore';
import { DockButton } from './DockButton';

interface Props {
  camera: Camera;
  handle: Handle | undefined;
}

export function VertexActions({ camera, handle }: Props): ReactElement {
  const { t } = useTranslation();
  const shape = useDrawingStore((state) => state.selected[0]?.entity);
  const sharedCorners = useProjectStore((state) => state.personal.sharedCorners);
  const step = (by: 1 | -1): Promise<boolean> =>
    inOrder(() => {
      const next = stepHandle(by);
      if (next) camera.reveal(next.at);
    });
  return (
    <View className="mb-1 flex-row gap-0.5 rounded-lg bg-field">
      <DockButton
        icon="chevron-back"
        label={t('drawing.vertices.previous')}
        onPress={() => step(-1)}
      />
      <DockButton
        icon="chevron-forward"
        label={t('drawing.vertices.next')}
        onPress={() => step(1)}
      />
      <DockButton
        icon="link"
        label={t('drawing.vertices.shared')}
        accessibilityLabel={t('drawing.vertices.sharedLabel')}
        on={sharedCorners}
        onPress={() => setPersonal({ sharedCorners: !sharedCorners }).catch(showProblem)}
      />
      <DockButton
        destructive
        icon="remove-circle-outline"
        label={t('drawing.vertices.remove')}
        disabled={!handle || !isRemovable(shape, handle)}
        onPress={() => inOrder(() => editHandle('removed'))}
      />
    </View>
  );
}
