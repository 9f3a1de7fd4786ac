import type { Language } from './records';

export type Appearance = 'system' | 'light' | 'dark';
export type ClassSort = 'number' | 'date';
export type GridCursorMove = 'stay' | 'right' | 'left' | 'down';

export type Settings = {
  /** From 0.8 to 2, in steps of 0.1. */
  fontScale: number;
  hasWideSpacing: boolean;
  appearance: Appearance;
  isHighContrast: boolean;
  language: Language;
  /** From 0.5 to 2. */
  ttsRate: number;
  classSort: ClassSort;
  gridCursorMove: GridCursorMove;
  /** The connection that automatic video uploads wait for. */
  videoUploadNetwork: 'wifi' | 'any';
  hasSeenDictationTip: boolean;
  hasSeenExactAlarmPrompt: boolean;
};
