export * from './forms';
export * from './fraud/evidence';
export * from './fraud/queue';
export * from './hooks';
export * from './http';
export * from './i18n';
export * from './live';
