export * from './education';
export * from './national-id';
export * from './work-week';
export * from './terms';
export * from './leave-policy';
