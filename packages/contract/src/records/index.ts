export * from './documents';
export * from './education';
export * from './notices';
export * from './privacy';
