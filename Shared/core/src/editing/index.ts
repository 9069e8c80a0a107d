export * from './change';
export * from './features';
export * from './ids';
export * from './parcels';
export * from './pointIds';
export * from './projects';
export * from './rules';
