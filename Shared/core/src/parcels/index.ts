export * from './findOutlines';
export * from './layerNames';
export * from './outlineEdits';
export { placeInside } from './placeInside';
export * from './registeredArea';
export * from './registers';
export type { Work } from './work';
