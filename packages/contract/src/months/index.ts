export * from './api-keys';
export * from './close';
export * from './export';
export * from './notices';
export * from './recap';
export * from './report';
