export * from './codePages';
export { importEdits, layerJoined, type ImportTotals } from './importEdits';
export { AXIS_SIGNS, type AxisSigns } from './orientation';
export { countsWestAndSouth, sampleEntities, type Placement, type Remedy } from './placement';
export * from './plan';
export * from './readImport';
export { entityCount } from './slices';
export { extentOf, plainNumberOf, type Preview, type PreviewLayer } from './summary';
export { UNIT_NAMES, unitOfSize } from './units';
