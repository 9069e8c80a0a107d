export * from './guidance';
export * from './result';
