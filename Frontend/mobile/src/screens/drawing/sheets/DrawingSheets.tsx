import type { Project } from '@cad-gis-field/core/model';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Camera } from '@/canvas';
import { ProjectDetailsSheet } from '@/components/projects/ProjectDetailsSheet';
import { LayersSheet } from '@/screens/layers/LayersSheet';
import { MakeParcelsSheet } from '@/screens/parcels/MakeParcelsSheet';
import { PropertiesSheet } from '@/screens/properties/PropertiesSheet';
import { chooseTool } from '@/store/drawing/drafting';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { select } from '@/store/drawing/selecting';
import { useProjectStore } from '@/store/projectStore';
import { MenuSheet } from './MenuSheet';
import { SelectionLayerSheet } from './SelectionLayerSheet';
import { SnappingSheet } from './SnappingSheet';
import { TextSheet } from './TextSheet';
import { ToolsSheet } from './ToolsSheet';

export type SheetName =
  | 'menu'
  | 'details'
  | 'layers'
  | 'tools'
  | 'snapping'
  | 'properties'
  | 'selectionLayer'
  | 'makeParcels';

interface Props {
  project: Project;
  camera: Camera;
  sheet: SheetName | undefined;
  onSheet: (sheet: SheetName | undefined) => void;
}

/** Whichever sheet is open over the drawing. */
export function DrawingSheets({ project, camera, sheet, onSheet }: Props): ReactElement | null {
  const wantsText = useProjectStore(({ personal }) => personal.draft?.tool === 'text');
  const feature = useDrawingStore((state) => state.selected[0]);
  // Stakeout can stack a second Drawing over this one.
  const focused = useIsFocused();
  const close = (): void => onSheet(undefined);

  switch (sheet) {
    case 'menu':
      return <MenuSheet projectId={project.id} onSheet={onSheet} />;
    case 'details':
      return <ProjectDetailsSheet project={project} onClose={close} />;
    case 'tools':
      return <ToolsSheet onClose={close} />;
    case 'snapping':
      return <SnappingSheet project={project} onClose={close} />;
    case 'properties':
      return feature ? (
        <PropertiesSheet project={project} feature={feature} onClose={close} />
      ) : null;
    case 'selectionLayer':
      return <SelectionLayerSheet onClose={close} />;
    case 'makeParcels':
      return <MakeParcelsSheet onClose={close} />;
    case 'layers':
      return (
        <LayersSheet
          onClose={close}
          onZoomTo={(bounds) => camera.fitTightly(bounds)}
          onSelect={(ids) => void inOrder(() => chooseTool('select').then(() => select(ids)))}
        />
      );
    default:
      return wantsText && focused ? <TextSheet project={project} view={camera.view} /> : null;
  }
}
