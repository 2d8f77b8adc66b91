export * from './assigning';
export * from './company';
export * from './editor';
export * from './shift-editor';
export * from './shifts';
export * from './words';
