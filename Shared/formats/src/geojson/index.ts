export { FeatureCollector } from './collector';
export { styleOf } from './properties';
export { geoJsonReader } from './geoJsonReader';
export { shapesOf } from './shapes';
