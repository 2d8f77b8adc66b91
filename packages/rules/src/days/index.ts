export * from './day';
export * from './facts';
export * from './schedule';
export * from './timeline';
export * from './totals';
