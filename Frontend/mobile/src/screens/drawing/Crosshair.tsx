import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Camera } from '@/canvas';
import { Button } from '@/components';
import { aimAt, stopAiming } from '@/store/drawing/aiming';
import { inOrder, useDrawingStore } from '@/store/drawing/drawingStore';
import { enterTappedVertex } from '@/store/drawing/vertexInput';
import { useProjectStore } from '@/store/projectStore';
import { colors, shadows } from '@/theme';

const HAIRS = 'M-28 0h22M6 0h22M0-28v22M0 6v22';

/** The drawing is moved under a fixed crosshair, so that the thumb never covers the target. */
export function Crosshair({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const snap = useProjectStore((state) => state.personal.snap);
  const tileRevision = useProjectStore((state) => state.tileRevision);
  const oneOff = useDrawingStore((state) => state.oneOff);
  const rightAngle = useDrawingStore((state) => state.rightAngle);
  const aiming = useDrawingStore((state) => state.aim !== undefined);

  useEffect(() => {
    const aim = (): void => aimAt([camera.view.e, camera.view.n], camera.view.scale);
    aim();
    return camera.seen.subscribe(aim);
  }, [camera, snap, tileRevision, oneOff, rightAngle, aiming]);
  useEffect(() => stopAiming, []);

  function add(): void {
    const { e, n, scale } = camera.view;
    void inOrder(() => enterTappedVertex([e, n], scale));
  }

  return (
    <>
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <Svg width={60} height={60} viewBox="-30 -30 60 60" aria-hidden>
          <Path d={HAIRS} stroke={colors.white} strokeWidth={4} />
          <Path d={HAIRS} stroke={colors.ink.strong} strokeWidth={1.5} />
        </Svg>
      </View>
      <View className="absolute bottom-2 right-16 w-44 rounded-lg" style={shadows.floating}>
        <Button large icon="add" label={t('snapping.crosshair.add')} onPress={add} />
      </View>
    </>
  );
}
