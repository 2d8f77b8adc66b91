export * from './faces';
export * from './hints';
export * from './signals';
export * from './review';
export * from './likeness';
