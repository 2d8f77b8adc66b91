export * from './checks';
export * from './distance';
