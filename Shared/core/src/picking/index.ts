export type { PickedEntity } from './pick';
export * from './pickAt';
export * from './pickInBox';
export * from './sharedCorner';
