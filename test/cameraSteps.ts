import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSectionBlocks } from '../src/db/repositories/blocks';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { BlockContent } from '../src/types/blockContent';
import type { Section } from '../src/types/records';
import { createTestBlock, createTestClass } from './factories';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { openLatestClass, pressTestId } from './notebookNavigation';
import { renderApp } from './renderApp';

type OpenClassOptions = {
  adapters?: ReturnType<typeof createFakeAdapters>;
  section?: Section;
  /** Creates the content of a block that the section already holds. */
  createContent?: (context: ServiceContext) => Promise<BlockContent>;
};

export async function openTestClass({
  adapters = createFakeAdapters(),
  section = 'general',
  createContent,
}: OpenClassOptions = {}) {
  const app = await renderApp({
    adapters,
    seed: async (context) => {
      const target = { classId: (await createTestClass(context)).id, section };
      if (createContent) await createTestBlock(context, target, await createContent(context));
      return target;
    },
  });
  await openLatestClass(section);

  const listBlocks = () => app.context.database.read((s) => listSectionBlocks(s, app.seeded));
  const listContents = async () => (await listBlocks()).map(({ content }) => content);
  return { ...app, listBlocks, listContents };
}

export async function pressWhenEnabled(testId: string) {
  await waitFor(() => expect(screen.getByTestId(testId)).toBeEnabled());
  fireEvent.press(screen.getByTestId(testId));
}

/** Starts in a class and ends on the crop screen. */
export async function takePhoto() {
  await pressTestId('class-add-photo');
  await pressWhenEnabled('camera-shutter');
  await screen.findByTestId('crop-editor');
}

export async function startVideoRecording() {
  await pressTestId('class-add-video');
  await pressWhenEnabled('camera-shutter');
  await screen.findByTestId('camera-timer');
}

/** Jest performs no layout. */
export function setLayoutSize(testId: string, width: number, height: number) {
  const event = { nativeEvent: { layout: { width, height } } };
  // Gesture Handler picks up the callbacks of the new render in a microtask.
  return act(async () => fireEvent(screen.getByTestId(testId), 'layout', event));
}
