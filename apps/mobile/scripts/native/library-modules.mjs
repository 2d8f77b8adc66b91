import { generateKeyPairSync, sign } from 'node:crypto';
import { join } from 'node:path';
import { INSETS, WINDOW } from './screen.mjs';
import { manifestOf, packages } from './tools.mjs';

const emitter = { addListener() {}, removeListeners() {} };
const grantAll = async permissions =>
  Object.fromEntries(permissions.map(name => [name, 'granted']));

/** An RSA key behind the system's prompt, which `phone.cancelsPrompt` dismisses. */
function biometrics(phone) {
  const ios = phone.platform === 'ios';
  return {
    isSensorAvailable: async () => ({
      available: true,
      biometryType: ios ? 'FaceID' : 'Biometrics',
    }),
    biometricKeysExist: async () => ({ keysExist: phone.keys.length > 0 }),
    async createKeys() {
      const { publicKey, privateKey } = generateKeyPairSync('rsa', {
        modulusLength: 2048,
      });
      phone.keys.push(privateKey);
      const der = publicKey.export({ type: 'spki', format: 'der' });
      return { publicKey: der.toString('base64') };
    },
    async createSignature({ payload }) {
      phone.prompts++;
      if (phone.cancelsPrompt && ios)
        throw Object.assign(new Error('Key not found: -128'), {
          code: 'storage_error',
        });
      if (phone.cancelsPrompt)
        return { success: false, error: 'User cancellation' };
      const signature = sign('sha256', Buffer.from(payload), phone.keys.at(-1));
      return { success: true, signature: signature.toString('base64') };
    },
  };
}

function location({ emit, place }) {
  const report = () =>
    emit('geolocationDidChange', {
      coords: { latitude: place.lat, longitude: place.lng, accuracy: 12 },
      timestamp: Date.now(),
      mocked: false,
    });
  let watch;
  return {
    ...emitter,
    startObserving: () => void (watch = setInterval(report, 20).unref()),
    stopObserving: () => clearInterval(watch),
  };
}

function nitro({ stored, global }) {
  const objects = {
    MMKVPlatformContext: {
      getBaseDirectory: () => '/mmkv',
      getAppGroupDirectory() {},
    },
    MMKVFactory: {
      initializeMMKV() {},
      createMMKV: () => ({
        getString: key => stored.get(key),
        set: (key, value) => void stored.set(key, value),
        remove: key => stored.delete(key),
      }),
    },
  };
  return {
    install() {
      global.NitroModulesProxy = {
        version: manifestOf(join(packages, 'react-native-nitro-modules'))
          .version,
        createHybridObject: name => objects[name],
      };
    },
  };
}

function files({ disk, pdf }) {
  const picked = {
    uri: 'content://picked',
    name: pdf.name,
    type: 'application/pdf',
    nativeType: 'application/pdf',
  };
  return {
    RNDocumentPicker: {
      pick: async () => [picked],
      async keepLocalCopy() {
        disk.set('/caches/picked.pdf', pdf.bytes);
        return [{ status: 'success', localUri: 'file:///caches/picked.pdf' }];
      },
    },
    ReactNativeFs: {
      getConstants: () => ({
        DocumentDirectoryPath: '/documents',
        CachesDirectoryPath: '/caches',
      }),
      stat: async path => ({ size: disk.get(path).length }),
      mkdir: async () => undefined,
      moveFile: async (from, to) => void disk.set(to, disk.get(from)),
      unlink: async path => void disk.delete(path),
    },
  };
}

function notifications({ platform, reminders }) {
  const allowed = async () => ({
    authorizationStatus: 1,
    android: { alarm: 1 },
  });
  const cancel = async ids => ids.forEach(id => reminders.delete(id));
  return {
    ...emitter,
    ...(platform === 'android'
      ? {
          cancelAllNotificationsWithIds: cancel,
          createChannel: async () => undefined,
        }
      : { cancelTriggerNotificationsWithIds: cancel }),
    getNotificationSettings: allowed,
    requestPermission: allowed,
    getTriggerNotificationIds: async () => [...reminders.keys()],
    cancelDisplayedNotifications: async () => undefined,
    createTriggerNotification: async ({ id }, { timestamp }) =>
      void reminders.set(id, timestamp),
  };
}

/** The native halves of the libraries, each as its own source has it. */
export function libraryModules(phone) {
  const { keychain } = phone;
  const android = phone.platform === 'android';
  return {
    ...files(phone),
    ...(android && {
      JailMonkey: {
        isJailBroken: () => false,
        isDevelopmentSettingsMode: async () => false,
      },
    }),
    NitroModules: nitro(phone),
    NotifeeApiModule: notifications(phone),
    ReactNativeBiometrics: biometrics(phone),
    RNBootSplash: { hide: async () => void (phone.splashHidden = true) },
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    RNCNetInfo: {
      ...emitter,
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: { frame: WINDOW, insets: INSETS },
      }),
    },
    RNDeviceInfo: {
      ...emitter,
      getUniqueId: async () => `${phone.platform}-phone`,
      isEmulator: async () => false,
    },
    RNFusedLocation: location(phone),
    RNGestureHandlerModule: { getModuleId: () => 1 },
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }) =>
        keychain.get(service) ?? false,
      async setGenericPasswordForOptions({ service }, username, password) {
        keychain.set(service, { service, username, password });
        return { service };
      },
    },
    RNLocalize: {
      getLocales: () => [
        {
          languageCode: 'en',
          countryCode: 'ID',
          languageTag: 'en-ID',
          isRTL: false,
        },
      ],
      getTimeZone: () => 'Asia/Jakarta',
      usesAutoDateAndTime: () => (android ? true : null),
    },
    RNMapsAirModule: {},
    RNPermissions: {
      check: async () => 'granted',
      request: async () => 'granted',
      checkMultiple: grantAll,
      requestMultiple: grantAll,
      checkLocationAccuracy: async () => 'full',
      requestLocationAccuracy: async () => 'full',
    },
  };
}
