export * from './figures';
export * from './overtime';
export * from './recap';
export * from './rotation';
export * from './unsettled';
