export * from './faces';
export * from './hints';
export * from './signals';
