export * from './calendar';
export * from './history';
