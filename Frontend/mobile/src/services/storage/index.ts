export { commitChange, type Alongside, type Batches } from './commit';
export { Database } from './database';
export { readFeatures } from './features';
export { readImportJobs, writeImportJob } from './importJobs';
export { localDatabase } from './localDatabase';
export { readPersonalState, writePersonalState } from './personalState';
export { readNextPoint, readPoints, readStakeoutResults } from './points';
export * from './projects';
export { TileCache } from './tileCache';
