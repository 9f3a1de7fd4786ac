import { fireEvent, screen } from '@testing-library/react-native';

import {
  countSectionResources,
  createMixedSection,
  layOutSection,
} from '../../../test/mixedSection';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';

it('opens 300 mixed blocks with a bounded window, only thumbnails and no player', async () => {
  const { adapters } = await renderApp({ seed: createMixedSection });

  await pressTestId('folders-continue');
  await layOutSection();

  const counts = countSectionResources(adapters);
  expect(counts.blockCount).toBeGreaterThan(6);
  expect(counts.blockCount).toBeLessThanOrEqual(20);
  expect(counts.thumbnailCount).toBeGreaterThanOrEqual(3);
  expect(counts).toMatchObject({ fullSizeImageCount: 0, playerCount: 0 });

  fireEvent.press(screen.getAllByTestId('block-video')[0]!);
  await screen.findByTestId('video-player');

  expect(countSectionResources(adapters).playerCount).toBe(1);
});
