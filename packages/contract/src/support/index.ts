export * from './messages';
export * from './notices';
