export * from './approvals';
export * from './facts';
export * from './form-values';
export * from './labels';
