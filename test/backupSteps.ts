import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { InMemoryBackupServer } from './backupServer/InMemoryBackupServer';
import { pressTestId } from './notebookNavigation';

export async function openBackupScreen() {
  await pressTestId('tab-settings');
  await pressTestId('settings-backup');
}

export async function submitEmail(email: string) {
  fireEvent.changeText(await screen.findByTestId('sign-in-email'), email);
  await pressTestId('sign-in-send');
}

/** Starts on the sign-in screen. */
export async function submitSignIn(server: InMemoryBackupServer, email: string) {
  await submitEmail(email);
  fireEvent.changeText(await screen.findByTestId('sign-in-code'), server.codes.get(email));
}

export function expectBackupStatus(text: string) {
  return waitFor(() => expect(screen.getByTestId('backup-status')).toHaveTextContent(text));
}
