import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '../types/records';
import type { Settings } from '../types/settings';

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export function createDefaultSettings(): Settings {
  return {
    fontScale: 1,
    hasWideSpacing: false,
    appearance: 'system',
    isHighContrast: false,
    language: getDeviceLanguage(),
    ttsRate: 1,
    classSort: 'number',
    gridCursorMove: 'stay',
    videoUploadNetwork: 'wifi',
    hasSeenDictationTip: false,
    hasSeenExactAlarmPrompt: false,
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings,
  reducers: {
    updateSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;
