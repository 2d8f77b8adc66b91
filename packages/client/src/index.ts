export * from './forms';
export * from './hooks';
export * from './http';
export * from './i18n';
export * from './live';
