export * from './approvals';
export * from './entry-preview';
export * from './facts';
export * from './form-values';
export * from './labels';
