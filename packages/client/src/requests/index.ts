export * from './approvals';
export * from './facts';
export * from './labels';
