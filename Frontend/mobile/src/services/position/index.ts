export { watchCompass } from './compass';
export { deviceLocation } from './deviceLocation';
export { deviceSource, monotonicMs, readLastPlace } from './deviceSource';
export type { LocationPermission } from './location';
export { keepScreenAwake } from './screenLock';
