import { distanceBetween } from '@cad-gis-field/core/geometry';
import type { Coord, Grid } from '@cad-gis-field/core/model';
import { useState } from 'react';
import { useLivePosition } from '@/hooks/useLivePosition';

const STEP_M = 5;

/** The position, held until it has moved some steps, so that a list does not shuffle under the thumb. */
export function useOrigin({ metresPerUnit }: Grid): Coord | undefined {
  const at = useLivePosition().position?.coord;
  const [origin, setOrigin] = useState(at);
  const moved = at && origin ? distanceBetween(at, origin) * metresPerUnit > STEP_M : at !== origin;
  if (moved) setOrigin(at);
  return origin;
}
