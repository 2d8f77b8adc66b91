export const defaultServerUrl: string = window.location.origin;
export const hasMapsKey: boolean = false;
/** The preview stands for a phone. */
export const inBrowser: boolean = false;
