export { pointListReader } from './pointListReader';
export { readColumnName } from './columnName';
