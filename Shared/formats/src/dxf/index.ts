export { dxfReader } from './dxfReader';
