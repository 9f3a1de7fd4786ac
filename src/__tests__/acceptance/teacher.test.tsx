import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { setCurrentTime } from '../../../test/clock';
import type { TestContext } from '../../../test/createTestContext';
import { createTestClass, createTestNote } from '../../../test/factories';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';
import { emitAppState, renderApp } from '../../../test/renderApp';
import { enterPin, setTestPin, TEST_PIN } from '../../../test/teacherPin';
import { getTeacherPinStatus } from '../../services/teacherPin';

afterEach(() => jest.useRealTimers());

async function seedLockedClass(context: TestContext) {
  await setTestPin(context);
  return createTestClass(context);
}

async function seedLockedFeedback(context: TestContext) {
  const { id: classId } = await seedLockedClass(context);
  await createTestNote(context, { classId, section: 'teacher' }, 'Good work');
}

async function openPinPad() {
  await openLatestClass('teacher');
  await pressTestId('teacher-enter');
}

async function enterTeacherMode() {
  await openPinPad();
  await enterPin(TEST_PIN);
  await screen.findByText('Teacher mode');
}

async function setLabel(label: string) {
  await pressTestId('teacher-edit-label');
  fireEvent.changeText(await screen.findByLabelText('Name (optional)'), label);
  await pressTestId('teacher-label-save');
  await screen.findByText(label);
}

async function typeNote(text: string) {
  await pressTestId('class-add-text');
  fireEvent.changeText(await screen.findByTestId('note-editor'), `<p>${text}</p>`);
}

async function backgroundAndReturn() {
  await emitAppState('background');
  await emitAppState('active');
}

it('acceptance check 10: feedback has the Teacher badge and the student cannot edit it', async () => {
  setCurrentTime(new Date(2027, 0, 11, 9, 48));
  await renderApp({ seed: seedLockedClass });
  await enterTeacherMode();
  await setLabel('Maths dept.');
  await typeNote('Check the carry');
  await pressTestId('note-done');

  await pressTestId('teacher-done');

  const block = within(await screen.findByTestId('class-block-text'));
  expect(block.getByText('Check the carry')).toBeOnTheScreen();
  expect(block.getByText('Teacher')).toBeOnTheScreen();
  expect(block.getByText(/^Maths dept\. · .*9:4\d$/)).toBeOnTheScreen();
  await pressTestId('class-block-menu');
  const menu = within(await screen.findByTestId('action-menu'));
  expect(menu.getByText('Enlarge')).toBeOnTheScreen();
  expect(menu.queryByText(/Edit|Move|Delete/)).toBeNull();
});

describe('teacher mode', () => {
  it('starts with one tap when no PIN is set', async () => {
    await renderApp({ seed: (context) => createTestClass(context) });

    await openPinPad();

    expect(await screen.findByText('Teacher mode')).toBeOnTheScreen();
  });

  it('remembers the label for the folder', async () => {
    const { relaunch } = await renderApp({ seed: seedLockedClass });
    await enterTeacherMode();
    await setLabel('Maths dept.');

    await relaunch();
    await enterTeacherMode();

    expect(screen.getByText('Maths dept.')).toBeOnTheScreen();
  });

  it('ends on leaving the class', async () => {
    await renderApp({ seed: seedLockedClass });
    await enterTeacherMode();

    await pressTestId('header-back');
    await openLatestClass('teacher');

    expect(await screen.findByTestId('teacher-enter')).toBeOnTheScreen();
  });

  it("ends on backgrounding, and closes the teacher's menu", async () => {
    await renderApp({ seed: seedLockedFeedback });
    await enterTeacherMode();
    await pressTestId('class-block-menu');
    await screen.findByTestId('block-menu-delete');

    await backgroundAndReturn();

    expect(await screen.findByTestId('teacher-enter')).toBeOnTheScreen();
    expect(screen.queryByTestId('block-menu-delete')).toBeNull();
  });

  it('reopens an interrupted editor after the PIN', async () => {
    await renderApp({ seed: seedLockedClass });
    await enterTeacherMode();
    await typeNote('Check the carry');

    await backgroundAndReturn();

    expect(screen.queryByTestId('note-editor')).toBeNull();
    await enterPin(TEST_PIN);
    expect(await screen.findByTestId('note-editor')).toBeOnTheScreen();
  });

  it('saves and closes an interrupted editor without the PIN', async () => {
    await renderApp({ seed: seedLockedClass });
    await enterTeacherMode();
    await typeNote('Check the carry');
    await backgroundAndReturn();

    await pressTestId('header-back');

    expect(await screen.findByTestId('teacher-enter')).toBeOnTheScreen();
    expect(await screen.findByText('Check the carry')).toBeOnTheScreen();
  });
});

describe('PIN pad', () => {
  it('closes with its class when a reminder is tapped, and leaves the tabs in place', async () => {
    const { adapters } = await renderApp({ seed: seedLockedClass });
    await enterTeacherMode();
    await typeNote('Check the carry');
    await backgroundAndReturn();
    await screen.findByTestId('pin-pad');

    await act(async () => adapters.reminders.tapNotification('deleted-item'));

    await pressTestId('tab-folders');
    await openLatestClass('teacher');
    expect(await screen.findByTestId('teacher-enter')).toBeOnTheScreen();
  });

  it('deletes the last digit', async () => {
    await renderApp({ seed: seedLockedClass });
    await openPinPad();
    await enterPin('259');

    fireEvent.press(screen.getByRole('button', { name: 'Delete last digit' }));

    expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
  });

  it('stays locked across a restart, and opens after 30 seconds', async () => {
    setCurrentTime(new Date(2027, 0, 11, 9));
    const { relaunch } = await renderApp({ seed: seedLockedClass });
    await openPinPad();
    await enterPin('0000');
    await screen.findByText('Wrong PIN. 2 tries left.');
    await enterPin('0000');
    await enterPin('0000');
    await screen.findByText(/Too many tries/);

    await relaunch();
    await openPinPad();

    expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
    jest.setSystemTime(Date.now() + 30_000);
    await backgroundAndReturn();
    await screen.findByText('Enter the 4 digits to add feedback.');
    await enterPin(TEST_PIN);
    expect(await screen.findByText('Teacher mode')).toBeOnTheScreen();
  });

  it('shows a requested reset on the Teacher tab, and applies it the next day', async () => {
    setCurrentTime(new Date(2027, 0, 11, 9));
    await renderApp({ seed: seedLockedFeedback });
    await openPinPad();
    await pressTestId('pin-forgot');
    await pressTestId('dialog-confirm');
    await pressTestId('header-back');
    expect(await screen.findByText(/will be removed tomorrow, 9:0\d/)).toBeOnTheScreen();

    jest.setSystemTime(new Date(2027, 0, 12, 10));
    await backgroundAndReturn();

    await waitFor(() => expect(screen.queryByTestId('pin-reset-notice')).toBeNull());
    await pressTestId('teacher-enter');
    expect(await screen.findByText('Teacher mode')).toBeOnTheScreen();
    expect(screen.getByText('Good work')).toBeOnTheScreen();
  });

  it('is required to delete a folder that holds feedback', async () => {
    await renderApp({ seed: seedLockedFeedback });
    fireEvent(await screen.findByTestId('folders-card'), 'longPress');
    fireEvent.press(await screen.findByRole('button', { name: /^Delete/ }));
    await pressTestId('dialog-delete');

    await enterPin(TEST_PIN);

    expect(await screen.findByText('Create your first folder')).toBeOnTheScreen();
  });
});

describe('PIN settings', () => {
  async function pressPinSetting(testId: string) {
    await pressTestId('tab-settings');
    await pressTestId('settings-teacher-pin');
    await pressTestId(testId);
  }

  it('sets a PIN once it is entered twice alike', async () => {
    await renderApp();
    await pressPinSetting('teacher-pin-set');
    await enterPin('1234');
    await enterPin('1235');
    expect(await screen.findByText(/didn.t match/)).toBeOnTheScreen();

    await enterPin('1234');
    await enterPin('1234');

    expect(await screen.findByText('The PIN is on')).toBeOnTheScreen();
  });

  it('changes the PIN after the current one', async () => {
    await renderApp({ seed: setTestPin });
    await pressPinSetting('teacher-pin-change');

    await enterPin(TEST_PIN);
    await screen.findByText('Choose a PIN');
    await enterPin('1234');
    await enterPin('1234');

    expect(await screen.findByText('PIN saved')).toBeOnTheScreen();
  });

  it('removes the PIN after the current one', async () => {
    const { context } = await renderApp({ seed: setTestPin });
    await pressPinSetting('teacher-pin-remove');

    await enterPin(TEST_PIN);

    await screen.findByText('PIN removed');
    expect(await getTeacherPinStatus(context)).toMatchObject({ hasPin: false });
  });
});
