export * from './balance';
export * from './changes';
