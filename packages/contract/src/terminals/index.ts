export * from './notices';
export * from './spreadsheets';
