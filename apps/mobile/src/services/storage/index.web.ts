import { simulatedDevice, storageKey } from '../../../preview/device/state';
import type { PersistStorage } from './types';

/** Read once: the page reloads when the phone changes, and must not write to the other one meanwhile. */
const { deviceId } = simulatedDevice.get();

export const persistStorage: PersistStorage = {
  getItem: async key => localStorage.getItem(storageKey(deviceId, key)),
  setItem: async (key, value) =>
    localStorage.setItem(storageKey(deviceId, key), value),
  removeItem: async key => localStorage.removeItem(storageKey(deviceId, key)),
};
