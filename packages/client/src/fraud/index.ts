export * from './evidence';
export * from './queue';
