import { boundsOfCoords } from '@cad-gis-field/core/geometry';
import type { PointRecord } from '@cad-gis-field/core/model';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DrawingCanvas, toPixel, useCamera } from '@/canvas';
import { Card, IconButton } from '@/components';
import { useWayMarks } from '@/hooks/useWayMarks';
import type { LivePosition } from '@/store/livePosition';

/** Room for the target's label and the position's dot, in dp. */
const EDGE = 12;
/** Once the way has shrunk to this share of the map, the map zooms in. */
const LEAST_SHARE = 0.25;
/** A fit alone leaves no room above the target for its label. */
const ROOMY = 0.72;

interface Props {
  live: LivePosition;
  target: PointRecord;
}

/** The way to the target on the drawing, north up. */
export function MiniMap({ live, target }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = useCamera();
  const marks = useWayMarks(live, target);
  const height = useStore(camera.seen, (seen) => seen.view.height);
  const here = live.position?.coord;

  // Moving the view draws its tiles again, so it holds still for as long as it shows the way well.
  useEffect(() => {
    if (!here || height === 0) return;
    const { view } = camera;
    const ends = [toPixel(view, here[0], here[1]), toPixel(view, target.e, target.n)];
    const inside = ends.every(
      ({ x, y }) => Math.min(x, y, view.width - x, view.height - y) >= EDGE,
    );
    const share = Math.max(
      Math.abs(ends[0].x - ends[1].x) / view.width,
      Math.abs(ends[0].y - ends[1].y) / view.height,
    );
    if (inside && share >= LEAST_SHARE) return;
    camera.fit(boundsOfCoords([here, [target.e, target.n]]), 0);
    camera.zoomBy(ROOMY);
  }, [camera, here, target, height]);

  return (
    <Card className="h-40 overflow-hidden p-0">
      <DrawingCanvas fixed camera={camera} marks={marks}>
        <IconButton
          variant="floating"
          icon="expand"
          className="absolute right-2 top-2"
          label={t('stakeout.miniMap.open')}
          onPress={() =>
            navigation.navigate('Drawing', { projectId: target.projectId, focusId: target.id })
          }
        />
      </DrawingCanvas>
    </Card>
  );
}
