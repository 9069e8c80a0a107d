export * from './arc';
export * from './bounds';
export * from './inverse';
export * from './measure';
export * from './outline';
export * from './validation';
export * from './vertices';
