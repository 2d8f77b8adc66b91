import { createMMKV } from 'react-native-mmkv';
import type { PersistStorage } from './types';

const store = createMMKV();

export const persistStorage: PersistStorage = {
  getItem: async key => store.getString(key) ?? null,
  setItem: async (key, value) => store.set(key, value),
  removeItem: async key => void store.remove(key),
};
