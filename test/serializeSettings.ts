import type { Settings } from '../src/types/settings';

export const SETTINGS_STORAGE_KEY = 'persist:settings';

/** Encodes settings as redux-persist stores them. Omitted fields keep their defaults. */
export function serializeSettings(settings: Partial<Settings>) {
  const fields = Object.entries(settings).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(fields));
}
