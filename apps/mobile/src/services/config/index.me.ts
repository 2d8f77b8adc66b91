export { defaultServerUrl, hasMapsKey } from './index.web';

/** Self-service talks to the server that it came from, in a session that cannot clock. */
export const inBrowser: boolean = true;
