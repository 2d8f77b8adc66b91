export * from './contact';
export * from './holds';
export * from './pins';
