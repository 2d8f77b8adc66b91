import type { PersistStorage } from './types';

/** The back office and the kiosk share this origin's storage. */
export const persistStorage: PersistStorage = {
  getItem: async key => localStorage.getItem(`me/${key}`),
  setItem: async (key, value) => localStorage.setItem(`me/${key}`, value),
  removeItem: async key => localStorage.removeItem(`me/${key}`),
};
