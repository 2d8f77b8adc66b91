export * from './education';
export * from './national-id';
