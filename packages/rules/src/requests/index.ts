export * from './balance';
export * from './chain';
export * from './checks';
export * from './claim';
export * from './overtime';
