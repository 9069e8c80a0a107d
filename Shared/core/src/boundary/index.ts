export * from './corners';
export * from './neighbours';
