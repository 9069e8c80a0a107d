import type { Grid, PointRecord } from '@cad-gis-field/core/model';
import type { Position } from '@cad-gis-field/core/position';
import { guide, isClose, toleranceInUnits, type Guidance } from '@cad-gis-field/core/stakeout';
import { useState } from 'react';
import type { LivePosition } from '@/store/livePosition';
import { useSettingsStore } from '@/store/settingsStore';

export interface LiveGuidance extends Guidance {
  position: Position;
  /** The figures are the last known, and the verdict is always "away". */
  stale: boolean;
  /** Within the bullseye's range. */
  close: boolean;
  /** These two are in the project's unit. */
  tolerance: number;
  accuracy?: number;
}

export function useGuidance(
  { status, position, accuracy }: LivePosition,
  target: PointRecord,
  { metresPerUnit }: Grid,
): LiveGuidance | undefined {
  const toleranceM = useSettingsStore((settings) => settings.toleranceM);
  const [wasClose, setWasClose] = useState(false);
  if (!position) return undefined;

  const limit = { toleranceM, metresPerUnit };
  const way = guide(position, [target.e, target.n], limit);
  const close = isClose(way.distance, limit, wasClose);
  if (close !== wasClose) setWasClose(close);
  const stale = status !== 'live';
  return {
    ...way,
    verdict: stale ? 'away' : way.verdict,
    position,
    stale,
    close,
    tolerance: toleranceInUnits(limit),
    accuracy,
  };
}
