export { kmlReader } from './kmlReader';
