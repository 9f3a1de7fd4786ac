import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getDeviceLanguage } from '../i18n';
import type { Settings } from '../types/settings';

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
