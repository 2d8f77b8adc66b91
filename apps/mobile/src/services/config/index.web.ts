export const defaultServerUrl: string = window.location.origin;
export const hasMapsKey: boolean = false;
