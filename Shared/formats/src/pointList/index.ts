export { pointListReader } from './pointListReader';
export { readPointRows } from './pointTable';
export type { Row, TableOptions } from './row';
export { readColumnName } from './columnName';
