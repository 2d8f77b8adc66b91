import { Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

/** Declares tests on one platform alone, without reporting them as skipped on the other. */
export function on(platform: 'android' | 'ios', declare: () => void): void {
  if (Platform.OS === platform) declare();
}
