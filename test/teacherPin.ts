import { fireEvent, screen } from '@testing-library/react-native';

import type { ServiceContext } from '../src/services/ServiceContext';
import { openNotebook } from '../src/services/startup';
import { changeTeacherPin } from '../src/services/teacherPin';

export const TEST_PIN = '2580';

export async function setTestPin(context: ServiceContext) {
  // The first launch clears secure storage, so it has to come before the PIN.
  await openNotebook(context.adapters);
  await changeTeacherPin(context, { currentPin: null, newPin: TEST_PIN });
}

/** Finds the keys by role and name, as a screen reader does. The app must be in English. */
export async function enterPin(pin: string) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) fireEvent.press(screen.getByRole('button', { name: digit }));
}
