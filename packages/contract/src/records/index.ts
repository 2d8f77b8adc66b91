export * from './documents';
export * from './education';
export * from './employment';
export * from './leaving';
export * from './notices';
export * from './privacy';
