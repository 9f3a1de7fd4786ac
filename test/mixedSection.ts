import { setTimeout as delay } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { beginCapture, storeCapturedFile } from '../src/services/captures';
import type { ServiceContext } from '../src/services/ServiceContext';
import type { BlockTarget } from '../src/types/records';
import { createTestRecording } from './audioFactories';
import { createPhotoContent, createVideoContent } from './cameraFactories';
import { createTestBlock, createTestClass, createTestNote } from './factories';
import type { FakeAdapters } from './fakes/createFakeAdapters';
import { createJpeg, createSolidImage } from './imageFixtures';

export const MIXED_BLOCK_COUNT = 300;

async function createDrawingBlock(context: ServiceContext, target: BlockTarget) {
  const file = await beginCapture(context, 'image/png');
  await storeCapturedFile(context, file, {
    source: { bytes: await createSolidImage(40, 30).png().toBuffer() },
    thumbnail: { bytes: await createJpeg(40, 30) },
  });
  await createTestBlock(context, target, {
    kind: 'drawing',
    strokesJson: '{}',
    plain: '',
    background: 'blank',
    backgroundFileId: null,
    renderFileId: file.id,
    width: 40,
    height: 30,
    caption: null,
  });
}

/** Creates a class whose General section repeats the six kinds of block. */
export async function createMixedSection(context: ServiceContext) {
  const target = { classId: (await createTestClass(context)).id, section: 'general' } as const;
  for (let count = 0; count < MIXED_BLOCK_COUNT; count += 6) {
    await createTestBlock(context, target, await createPhotoContent(context));
    await createTestBlock(context, target, await createVideoContent(context));
    await createTestRecording(context, target);
    await createDrawingBlock(context, target);
    await createTestNote(context, target);
    await createTestBlock(context, target, {
      kind: 'grid',
      rows: 6,
      cols: 6,
      cellSize: 'm',
      cells: Array.from({ length: 6 }, () => ['1', '2', '3', '4', '5', '6']),
      marks: [],
      caption: null,
    });
  }
}

// Longer than the 50 ms that the list waits between batches.
const BATCH_INTERVAL_MS = 120;
const VIEWPORT_HEIGHT = 600;
const ROW_HEIGHT = 200;

function queryBlocks() {
  return screen.queryAllByTestId(/^class-block-(text|video|audio|photo|drawing|grid)$/);
}

/** Jest performs no layout, and without one the list stays at its first batch of rows. */
export async function layOutSection() {
  const list = await screen.findByTestId('class-section-general');
  const createEvent = (y: number, height: number) => ({
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
  });
  fireEvent(list, 'layout', createEvent(0, VIEWPORT_HEIGHT));
  fireEvent(list, 'contentSizeChange', 390, MIXED_BLOCK_COUNT * ROW_HEIGHT);

  let blockCount = 0;
  while (queryBlocks().length !== blockCount) {
    blockCount = queryBlocks().length;
    queryBlocks().forEach((block, index) =>
      fireEvent(block, 'layout', createEvent(index * ROW_HEIGHT, ROW_HEIGHT)),
    );
    await act(() => delay(BATCH_INTERVAL_MS));
  }
}

export function countSectionResources(adapters: FakeAdapters) {
  const imageUris: string[] = screen
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => props.source.uri);
  return {
    blockCount: queryBlocks().length,
    thumbnailCount: imageUris.filter((uri) => uri.includes('.thumbnail.')).length,
    fullSizeImageCount: imageUris.filter((uri) => !uri.includes('.thumbnail.')).length,
    playerCount: adapters.audioPlaybacks.length + screen.queryAllByTestId('video-player').length,
  };
}
