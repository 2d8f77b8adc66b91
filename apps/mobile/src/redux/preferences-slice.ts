import type { AppMethod } from '@attendance/contract';
import type { Language } from '@attendance/rules';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThemeName } from '../themes/theme';

export interface Preferences {
  theme: ThemeName;
  /** Null follows the device. */
  language: Language | null;
  /** Null is the address from the build. */
  serverUrl: string | null;
  /** The way of verifying that was chosen last. */
  method: AppMethod | null;
  primerSeen: boolean;
  remindersOff?: boolean;
}

const initialState: Preferences = {
  theme: 'dark',
  language: null,
  serverUrl: null,
  method: null,
  primerSeen: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...payload }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
