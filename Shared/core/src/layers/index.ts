export * from './names';
export * from './order';
export * from './palette';
export * from './removal';
export * from './visibility';
