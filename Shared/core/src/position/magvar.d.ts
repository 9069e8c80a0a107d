declare module 'magvar' {
  /** Degrees by which magnetic north lies east of true north, from the World Magnetic Model. */
  export function magvar(latitude: number, longitude: number, km?: number, when?: Date): number;
}
