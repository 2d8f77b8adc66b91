export * from './calendar';
export * from './history';
export * from './spans';
