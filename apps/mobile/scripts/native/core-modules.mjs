import { networking } from './networking.mjs';
import { WINDOW } from './screen.mjs';

const constants = values => ({ getConstants: () => values });

/** React Native's own native modules. A method that returns nothing comes from the module's interface. */
export function coreModules(phone) {
  const display = { ...WINDOW, scale: 3, fontScale: 1 };
  const links = { getInitialURL: async () => phone.link ?? null };
  const animations = {
    startAnimatingNode: (_id, _node, _config, done) =>
      void setImmediate(done, { finished: true }),
  };
  const ofPlatform = {
    android: {
      PlatformConstants: constants({ Version: 35, Release: '15' }),
      IntentAndroid: links,
      NativeAnimatedModule: animations,
      AccessibilityInfo: {},
      DeviceEventManager: {},
      SoundManager: {},
    },
    ios: {
      PlatformConstants: constants({
        osVersion: '18.0',
        interfaceIdiom: 'phone',
      }),
      LinkingManager: links,
      NativeAnimatedTurboModule: animations,
      AccessibilityManager: {},
      KeyboardObserver: {},
    },
  };
  return {
    ...ofPlatform[phone.platform],
    AppState: constants({ initialAppState: 'active' }),
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: constants({ BLOB_URI_SCHEME: 'blob' }),
    DeviceInfo: constants({ Dimensions: { window: display, screen: display } }),
    ExceptionsManager: {
      reportException: ({ message, extraData }) =>
        phone.crash(new Error(extraData?.rawStack ?? message)),
    },
    FileReaderModule: {},
    I18nManager: constants({ isRTL: false }),
    ImageLoader: {},
    NativeDOMCxx: {
      linkRootNode: () => ({}),
      measure: phone.screen.manager.measure,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    // With no answer, each flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { get: () => () => undefined },
    ),
    Networking: networking(phone),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0 }),
  };
}
