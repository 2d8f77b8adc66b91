export * from './board';
export * from './imports';
export * from './setup';
