export * from './corners';
export * from './draft';
export * from './figures';
