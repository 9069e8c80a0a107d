export * from './findSnap';
export * from './rivals';
export * from './settings';
export * from './snap';
