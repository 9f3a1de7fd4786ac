import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';

import App from '../App';
import type { Settings } from '../src/types/settings';
import { createTestContext, type TestContext } from './createTestContext';
import { createFakeAdapters, type FakeAdapters } from './fakes/createFakeAdapters';
import { serializeSettings, SETTINGS_STORAGE_KEY } from './serializeSettings';

export { emitAppState } from './appState';

type RenderAppOptions<Seeded> = {
  adapters?: FakeAdapters;
  settings?: Partial<Settings>;
  /** Fills the notebook before the app starts. Its result is returned as `seeded`. */
  seed?: (context: TestContext) => Promise<Seeded>;
};

/** Starts the whole app on fake device adapters. Query the first screen with `findBy`. */
export async function renderApp<Seeded = undefined>({
  adapters = createFakeAdapters(),
  settings,
  seed,
}: RenderAppOptions<Seeded> = {}) {
  if (settings) await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, serializeSettings(settings));
  const context = await createTestContext(adapters);
  const seeded = (await seed?.(context)) as Seeded;
  await renderAsync(<App adapters={adapters} />);

  /** Kills the app, so that nothing it does on unmount reaches the database, and starts it again. */
  async function relaunchApp() {
    adapters.sqlite.killApp();
    await screen.unmountAsync();
    await renderAsync(<App adapters={adapters} />);
  }

  return { adapters, context, seeded, relaunch: relaunchApp };
}
