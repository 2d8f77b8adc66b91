// Stands in for the native half of each library. Where it can, the library's own JavaScript runs above it.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

const emitter = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

NativeModules.RNFusedLocation = {
  ...emitter(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.ReactNativeBiometrics = {
  isSensorAvailable: jest.fn(),
  biometricKeysExist: jest.fn(),
  createKeys: jest.fn(),
  createSignature: jest.fn(),
};
NativeModules.RNCNetInfo = {
  ...emitter(),
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true })),
};
NativeModules.ImagePicker = { launchImageLibrary: jest.fn() };

// With Nitro absent, MMKV keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://hr.test' }));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));
jest.mock('jail-monkey', () => ({
  isJailBroken: jest.fn(() => false),
  isDevelopmentSettingsMode: jest.fn(async () => false),
}));
jest.mock('react-native-device-info', () => ({
  getUniqueId: jest.fn(async () => 'test-phone'),
  isEmulator: jest.fn(async () => false),
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getTimeZone: jest.fn(() => 'Asia/Jakarta'),
  usesAutoDateAndTime: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { pdf: 'application/pdf' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => require('./disk').fs);
