export * from './guidance';
export * from './result';
export * from './targets';
