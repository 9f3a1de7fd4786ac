import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import type { Section } from '../src/types/records';

export async function pressTestId(testId: string) {
  fireEvent.press(await screen.findByTestId(testId));
}

/** Starts on Folders and opens the most recent class. */
export async function openLatestClass(section: Section = 'general') {
  await pressTestId('folders-continue');
  await pressTestId(`class-tab-${section}`);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function listInVisualOrder(testId: string) {
  return screen.getAllByTestId(testId).sort((a, b) => getCellTop(a) - getCellTop(b));
}

function getCellTop(element: ReactTestInstance): number {
  const style = StyleSheet.flatten(element.props.style);
  return style?.position === 'absolute' ? style.top : getCellTop(element.parent!);
}
