import { fireEventAsync, screen } from '@testing-library/react-native';

import { listSectionBlocks } from '../src/db/repositories/blocks';
import type { AudioContent } from '../src/types/blockContent';
import type { Section } from '../src/types/records';
import { formatDuration } from '../src/utils/formatting';
import { createTestRecording } from './audioFactories';
import { createTestClass } from './factories';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { openLatestClass } from './notebookNavigation';
import { renderApp } from './renderApp';

/** Starts the app and opens a class whose General section holds `recordings`. */
export async function openClassWithRecordings(
  recordings: Partial<AudioContent>[] = [],
  adapters = createFakeAdapters(),
) {
  const app = await renderApp({
    adapters,
    seed: async (context) => {
      const { id: classId } = await createTestClass(context);
      for (const content of recordings) {
        await createTestRecording(context, { classId, section: 'general' }, content);
      }
      return classId;
    },
  });
  await openLatestClass();
  await screen.findByTestId('class-add-audio');

  const listBlocks = (section: Section = 'general') =>
    app.context.database.read((session) =>
      listSectionBlocks(session, { classId: app.seeded, section }),
    );

  /** Feeds the microphone and waits for the recorder's timer or the bar to show `totalSec`. */
  async function captureUntil(totalSec: number, decibels?: number) {
    const { audioRecorder } = adapters;
    audioRecorder.captureAudio(totalSec * 1000 - audioRecorder.getStatus().durationMs, decibels);
    await screen.findByText(new RegExp(`^(Recording )?${formatDuration(totalSec)}$`));
  }

  return { ...app, listBlocks, captureUntil };
}

export async function startRecorder() {
  await fireEventAsync.press(await screen.findByTestId('class-add-audio'));
  await screen.findByText('Recording');
}

/** Presses the button once it is enabled. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}
