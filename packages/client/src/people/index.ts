export * from './balance';
export * from './changes';
export * from './erasure';
