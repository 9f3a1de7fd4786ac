import { fireEvent, screen } from '@testing-library/react-native';

import type { Section } from '../src/types/records';

export async function pressTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

/** Starts on Folders and opens the most recent class. */
export async function openLatestClass(section: Section = 'general') {
  await pressTestId('folders-continue');
  await pressTestId(`class-tab-${section}`);
}
