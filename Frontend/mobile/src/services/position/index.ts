export { watchCompass } from './compass';
export { deviceLocation } from './deviceLocation';
export { deviceSource, monotonicMs } from './deviceSource';
export type { LocationPermission } from './location';
export { keepScreenAwake } from './screenLock';
