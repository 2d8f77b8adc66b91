export * from './faces';
export * from './notices';
export * from './review';
export * from './sentences';
export * from './signals';
