import type { Project } from '@cad-gis-field/core/model';
import { ONE_OFF_SNAPS } from '@cad-gis-field/core/snapping';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet, Text } from '@/components';
import { lengthText } from '@/i18n/positionText';
import { useDrawingStore, type DrawingState } from '@/store/drawing/drawingStore';
import { setPersonal, useProjectStore } from '@/store/projectStore';
import { showProblem } from '@/store/toastStore';
import { snapGlyph } from '../dock/glyphs';
import { GridSheet } from './GridSheet';

interface Props {
  project: Project;
  onClose: () => void;
}

function Heading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" className="bg-field px-4 py-1.5 text-sm font-bold text-ink-soft">
      {children}
    </Text>
  );
}

/** Each choice closes the sheet, since the next thing wanted is the drawing. */
export function SnappingSheet({ project, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { crosshair, snap } = useProjectStore((state) => state.personal);
  const oneOff = useDrawingStore((state) => state.oneOff);
  const rightAngle = useDrawingStore((state) => state.rightAngle);
  const [editsGrid, setEditsGrid] = useState(false);
  if (editsGrid) return <GridSheet project={project} onClose={onClose} />;

  function take(choice: Partial<DrawingState>): void {
    useDrawingStore.setState(choice);
    onClose();
  }

  return (
    <Sheet title={t('snapping.title')} contentClassName="gap-0 p-0" onClose={onClose}>
      <Heading>{t('snapping.oneOff.title')}</Heading>
      {ONE_OFF_SNAPS.map((kind) => (
        <ListRow
          key={kind}
          icon={snapGlyph(kind)}
          label={t(`snapping.kinds.${kind}`)}
          detail={t(`snapping.oneOff.${kind}.hint`)}
          selected={oneOff === kind}
          onPress={() => take({ oneOff: oneOff === kind ? undefined : kind })}
        />
      ))}
      <Heading>{t('snapping.lasting')}</Heading>
      <ListRow
        icon={snapGlyph('rightAngle')}
        label={t('snapping.kinds.rightAngle')}
        detail={t('snapping.rightAngleHint')}
        selected={rightAngle}
        onPress={() => take({ rightAngle: !rightAngle })}
      />
      <ListRow
        icon="add-circle-outline"
        label={t('snapping.crosshair.title')}
        detail={t('snapping.crosshair.hint')}
        selected={crosshair}
        onPress={() => setPersonal({ crosshair: !crosshair }).then(onClose, showProblem)}
      />
      <ListRow
        icon={snapGlyph('grid')}
        label={t('snapping.grid.title')}
        detail={t('snapping.grid.every', { spacing: lengthText(snap.grid.spacing, project) })}
        onPress={() => setEditsGrid(true)}
      />
    </Sheet>
  );
}
