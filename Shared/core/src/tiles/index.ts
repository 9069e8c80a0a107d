export * from './boundsMap';
export * from './cells';
export { KIND, TILE_FORMAT, type TileArrays } from './layout';
export * from './packTile';
export * from './textBox';
export * from './tile';
export * from './nearby';
export { runsIn, type Run } from './runs';
