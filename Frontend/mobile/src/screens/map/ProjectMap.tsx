import { boundsAround, boundsOfCoords } from '@cad-gis-field/core/geometry';
import type { PointRecord, Project } from '@cad-gis-field/core/model';
import { pickAt } from '@cad-gis-field/core/picking';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CanvasControls, DrawingCanvas, useCamera, useFollowing, type CanvasTouch } from '@/canvas';
import { ErrorBanner, IconButton, Screen } from '@/components';
import { AccuracyPill } from '@/components/position/AccuracyPill';
import { TargetSheet } from '@/components/stakeout/TargetSheet';
import { useLivePosition } from '@/hooks/useLivePosition';
import { useTargets } from '@/hooks/useTargets';
import { useWayMarks } from '@/hooks/useWayMarks';
import { isLayerVisible, useProjectStore } from '@/store/projectStore';
import { MapDock } from './MapDock';
import { ProjectSheet } from './ProjectSheet';

/** Half of a 48 dp target. */
const TAP_RADIUS_PX = 24;

function tappedPointId({ at, view }: CanvasTouch): string | undefined {
  const { tiles, layers, personal } = useProjectStore.getState();
  const radius = TAP_RADIUS_PX * view.scale;
  const shown = new Set(
    layers.filter((layer) => isLayerVisible(layer, personal)).map(({ id }) => id),
  );
  const near = tiles?.loaded(boundsAround(at, radius), (id) => shown.has(id)) ?? [];
  return pickAt({ tiles: near, at, radius }).find(({ type }) => type === 'point')?.entityId;
}

export function ProjectMap({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation();
  const live = useLivePosition();
  const here = live.position?.coord;
  const camera = useCamera();
  const locate = useFollowing(camera, here);
  const { targets, error } = useTargets(project.id);
  const [sheet, setSheet] = useState<'points' | 'projects'>();
  const [targetId, setTargetId] = useState<string>();
  const target = useMemo(
    () => targets?.points.find((point) => point.id === targetId),
    [targets?.points, targetId],
  );
  const marks = useWayMarks(live, target);
  const close = (): void => setSheet(undefined);

  function choose(point: PointRecord): void {
    setTargetId(point.id);
    camera.fit(boundsOfCoords([[point.e, point.n], ...(here ? [here] : [])]));
  }

  return (
    <Screen
      title={t('common.screens.Map')}
      subtitle={project.name}
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('map.chooseProject'),
          onPress: () => setSheet('projects'),
        },
      ]}
      dock={
        <>
          <ErrorBanner error={error} />
          <MapDock
            project={project}
            live={live}
            target={target}
            hasPoints={targets?.points.length !== 0}
            onList={() => setSheet('points')}
            onClear={() => setTargetId(undefined)}
          />
        </>
      }
    >
      <DrawingCanvas
        camera={camera}
        marks={marks}
        // A tap that misses keeps the point, as a gloved hand often misses.
        onTouch={(touch) => touch.phase === 'tap' && setTargetId(tappedPointId(touch) ?? targetId)}
      >
        <View className="absolute right-2 top-2">
          <AccuracyPill />
        </View>
        <CanvasControls camera={camera}>
          <IconButton variant="floating" icon="locate" label={t('map.locate')} onPress={locate} />
        </CanvasControls>
      </DrawingCanvas>
      {sheet === 'points' && targets && (
        <TargetSheet
          grid={project}
          targets={targets}
          chosen={target}
          onChoose={choose}
          onClose={close}
        />
      )}
      {sheet === 'projects' && <ProjectSheet openId={project.id} onClose={close} />}
    </Screen>
  );
}
