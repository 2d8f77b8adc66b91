export * from './closing';
export * from './export';
export * from './words';
