import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTestClass } from '../../../test/cameraSteps';
import { pressTestId } from '../../../test/notebookNavigation';

it('acceptance check 11: a denied camera is explained, and Text still works', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { adapters, listContents } = await openTestClass();
  adapters.capturePermissions.granted.camera = false;

  await pressTestId('class-add-photo');

  expect(await screen.findByText('The camera is off')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);

  await pressTestId('header-back');
  await pressTestId('class-add-text');
  fireEvent.changeText(await screen.findByTestId('note-editor'), '<p>Copied from the board</p>');
  await pressTestId('header-back');

  expect(await screen.findByText('Copied from the board')).toBeOnTheScreen();
  expect(await listContents()).toMatchObject([{ kind: 'text' }]);
});
