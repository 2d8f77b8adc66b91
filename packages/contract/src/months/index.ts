export * from './api-keys';
export * from './close';
export * from './export';
export * from './notices';
export * from './recap';
export * from './remedies';
export * from './report';
