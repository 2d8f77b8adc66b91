import Config from 'react-native-config';

export const defaultServerUrl: string = Config.SERVER_URL ?? '';
export const hasMapsKey: boolean = Boolean(Config.GOOGLE_MAPS_API_KEY);
export const inBrowser: boolean = false;
