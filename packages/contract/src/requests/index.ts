export * from './approvals';
export * from './balance';
export * from './describe';
export * from './fields';
export * from './kinds';
export * from './notices';
export * from './refusals';
export * from './request';
