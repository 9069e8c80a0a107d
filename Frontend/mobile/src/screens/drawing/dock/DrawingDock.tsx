import type { Project } from '@cad-gis-field/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Camera } from '@/canvas';
import { PanelOffer } from '@/screens/parcels/panel/PanelOffer';
import { useDrawingStore } from '@/store/drawing/drawingStore';
import { useProjectStore } from '@/store/projectStore';
import type { SheetName } from '../sheets/DrawingSheets';
import { CoordinateEntry } from './CoordinateEntry';
import { RadiusEntry } from './RadiusEntry';
import { ReadoutBar } from './ReadoutBar';
import { SelectionActions } from './SelectionActions';
import { SnapChips } from './SnapChips';
import { ToolBar } from './ToolBar';
import { VertexActions } from './VertexActions';

interface Props {
  project: Project;
  camera: Camera;
  onSheet: (sheet: SheetName) => void;
  onStakeOut: () => void;
}

export function DrawingDock({ project, camera, onSheet, onStakeOut }: Props): ReactElement {
  const tool = useDrawingStore((state) => state.tool);
  const operation = useDrawingStore((state) => state.operation);
  const wantsRadius = useProjectStore(({ personal }) => personal.draft?.tool === 'circle');
  const chips = <SnapChips onOptions={() => onSheet('snapping')} />;
  const selecting = tool === 'select' && (!operation || operation.kind === 'box');
  const idleVertices = operation?.kind === 'vertices' && !operation.handle;

  return (
    <>
      <ReadoutBar project={project} />
      <View className="p-1.5">
        {operation?.kind === 'vertices' && (
          <VertexActions camera={camera} handle={operation.handle} />
        )}
        {selecting && <PanelOffer />}
        {selecting ? (
          <SelectionActions onSheet={onSheet} onStakeOut={onStakeOut} />
        ) : wantsRadius || idleVertices ? (
          chips
        ) : (
          <CoordinateEntry camera={camera}>{chips}</CoordinateEntry>
        )}
        {wantsRadius && <RadiusEntry project={project} />}
      </View>
      <ToolBar onMore={() => onSheet('tools')} />
    </>
  );
}
