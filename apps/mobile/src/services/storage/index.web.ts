import { simulatedDevice } from '../../../preview/device/state';
import type { PersistStorage } from './types';

/** Each simulated phone has a storage of its own. */
const { deviceId } = simulatedDevice.get();

export const persistStorage: PersistStorage = {
  getItem: async key => localStorage.getItem(`${deviceId}/${key}`),
  setItem: async (key, value) =>
    localStorage.setItem(`${deviceId}/${key}`, value),
  removeItem: async key => localStorage.removeItem(`${deviceId}/${key}`),
};
