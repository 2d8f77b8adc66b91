import JailMonkey from 'jail-monkey';
import { isEmulator } from 'react-native-device-info';
import * as keychain from 'react-native-keychain';
import {
  findBestLanguageTag,
  usesAutoDateAndTime,
} from 'react-native-localize';
import { deviceHints, deviceLanguage } from '../src/services/device';
import { persistStorage } from '../src/services/storage';
import { loadToken, saveToken } from '../src/services/token';
import { isAndroid } from './support/platform';

test('an ordinary phone gives no hints', async () => {
  expect(await deviceHints()).toEqual([]);
});

test('jail-monkey is asked on Android alone, and a broken check counts as no sign', async () => {
  JailMonkey.isJailBroken.mockImplementation(() => {
    throw new Error("The package 'jail-monkey' doesn't seem to be linked");
  });
  JailMonkey.isDevelopmentSettingsMode.mockResolvedValue(true);
  isEmulator.mockResolvedValue(true);
  usesAutoDateAndTime.mockReturnValue(isAndroid ? false : undefined);
  expect(await deviceHints()).toEqual(
    isAndroid
      ? ['developer_options', 'emulator', 'auto_time_off']
      : ['emulator'],
  );
  expect(JailMonkey.isJailBroken).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a phone in a third language gets English', () => {
  expect(deviceLanguage()).toBe('en');
  findBestLanguageTag.mockReturnValue({ languageTag: 'id', isRTL: false });
  expect(deviceLanguage()).toBe('id');
});

test('storage answers null for a missing key, as redux-persist needs', async () => {
  await persistStorage.setItem('drafts', '[]');
  expect(await persistStorage.getItem('drafts')).toBe('[]');
  await persistStorage.removeItem('drafts');
  expect(await persistStorage.getItem('drafts')).toBeNull();
});

test('the token stays out of backups', async () => {
  await saveToken('secret');
  const [, password, options] = keychain.setGenericPassword.mock.calls[0];
  expect(password).toBe('secret');
  expect(options.accessible).toMatch(/ThisDeviceOnly$/);
});

test('a token that cannot be decrypted is no token', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('Decryption failed'));
  expect(await loadToken()).toBeNull();
});
