export * from './documents';
export * from './education';
export * from './employment';
export * from './notices';
export * from './privacy';
