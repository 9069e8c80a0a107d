export * from './fix';
export * from './north';
export * from './pipeline';
