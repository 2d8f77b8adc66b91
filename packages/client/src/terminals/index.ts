export * from './commands';
export * from './issues';
export * from './pins';
export * from './setup';
export * from './summary';
export * from './form';
