export * from './calls';
export * from './imports';
export * from './notices';
export * from './scans';
export * from './spreadsheets';
export * from './terminal';
export * from './kiosk';
