export * from './clock-times';
export * from './entries';
export * from './hours';
export * from './plans';
export * from './shortened-overtime';
export * from './zones';
