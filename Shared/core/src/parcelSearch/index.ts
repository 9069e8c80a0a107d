export type { SearchEntry } from './block';
export { LONGEST_CODE, type Facet } from './facets';
export type { ParcelFilters } from './filters';
export * from './highlight';
export * from './ownerFields';
export * from './parcelIndex';
export type { MatchKind } from './plan';
export type { ParcelHit, ParcelQuery, ParcelResults } from './search';
