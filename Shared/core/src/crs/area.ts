import type { AreaBox } from '../model';

/** In degrees, from Greenwich. */
export interface Place {
  longitude: number;
  latitude: number;
}

export function boxCovers([west, south, east, north]: AreaBox, place: Place): boolean {
  const { longitude, latitude } = place;
  const between =
    west <= east ? longitude >= west && longitude <= east : longitude >= west || longitude <= east;
  return between && latitude >= south && latitude <= north;
}

/** In square degrees: enough to tell a local area from a continental one. */
export const boxSize = ([west, south, east, north]: AreaBox): number =>
  (west <= east ? east - west : east - west + 360) * (north - south);
