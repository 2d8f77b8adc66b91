export * from './entries';
export * from './hours';
export * from './zones';
