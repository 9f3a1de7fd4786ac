import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  openTestClass,
  pressWhenEnabled,
  setLayoutSize,
  takePhoto,
} from '../../../test/cameraSteps';
import { createTestContext } from '../../../test/createTestContext';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createJpeg, createTruncatedJpeg } from '../../../test/imageFixtures';
import { pressTestId } from '../../../test/notebookNavigation';
import { emitAppState } from '../../../test/renderApp';
import { enterPin, setTestPin, TEST_PIN } from '../../../test/teacherPin';

async function pickPhotos(...files: Uint8Array[]) {
  const app = await openTestClass();
  files.forEach((bytes) => app.adapters.mediaPicker.selectPhoto(bytes));
  await pressTestId('class-add-photo');
  await pressTestId('camera-gallery');
  return app;
}

async function saveAndReturnToClass(testId = 'crop-save') {
  await pressWhenEnabled(testId);
  await screen.findAllByTestId('block-image');
}

describe('the camera', () => {
  it.each(['general', 'summaries', 'homework'] as const)('adds a photo to %s', async (section) => {
    const { listContents } = await openTestClass({ section });

    await takePhoto();
    await saveAndReturnToClass();

    expect(await listContents()).toMatchObject([{ kind: 'photo', width: 400, height: 300 }]);
  });

  it('takes one photo for a double press', async () => {
    const { adapters } = await openTestClass();
    await pressTestId('class-add-photo');

    await pressWhenEnabled('camera-shutter');
    fireEvent.press(screen.getByTestId('camera-shutter'));
    await screen.findByTestId('crop-editor');

    expect(adapters.fileStorage.files.size).toBe(1);
  });

  it('offers a retry when it does not start', async () => {
    const { adapters } = await openTestClass();
    adapters.camera.isAvailable = false;
    await pressTestId('class-add-photo');
    await screen.findByText("The camera didn't start");

    adapters.camera.isAvailable = true;
    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByTestId('camera-back')).toBeOnTheScreen();
  });

  it('starts on return from the settings once the permission is granted', async () => {
    const { adapters } = await openTestClass();
    adapters.capturePermissions.granted.camera = false;
    await pressTestId('class-add-photo');
    await screen.findByText('The camera is off');

    await emitAppState('background');
    adapters.capturePermissions.granted.camera = true;
    await emitAppState('active');

    expect(await screen.findByTestId('camera-back')).toBeOnTheScreen();
  });

  it('does not prompt again on the foreground event that follows a refusal', async () => {
    const { adapters } = await openTestClass();
    adapters.capturePermissions.granted.camera = false;
    const request = jest.spyOn(adapters.capturePermissions, 'request');
    await pressTestId('class-add-photo');
    await screen.findByText('The camera is off');

    await emitAppState('background');
    await emitAppState('active');

    expect(request).toHaveBeenCalledTimes(1);
  });
});

describe('the crop', () => {
  it('follows a dragged corner', async () => {
    const { listContents } = await openTestClass();
    await takePhoto();
    await setLayoutSize('crop-canvas', 448, 348);

    await act(async () =>
      fireGestureHandler(getByGestureTestId('crop-right-bottom'), [
        { state: State.BEGAN },
        { state: State.ACTIVE },
        { translationX: -100, translationY: -150 },
        { state: State.END },
      ]),
    );
    await saveAndReturnToClass();

    expect(await listContents()).toMatchObject([{ width: 300, height: 150 }]);
  });

  it('works with buttons alone', async () => {
    const { listContents } = await openTestClass();
    await takePhoto();

    for (const name of ['Rotate', 'Edges']) fireEvent.press(screen.getByRole('button', { name }));
    fireEvent.press(screen.getByRole('radio', { name: 'Bottom' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cut more' }));
    expect(screen.getByText('Bottom: 5% cut')).toBeOnTheScreen();
    await saveAndReturnToClass();

    expect(await listContents()).toMatchObject([{ width: 300, height: 380 }]);
  });

  it('returns to the camera without a file after a confirmed discard', async () => {
    const { adapters } = await openTestClass();
    await takePhoto();

    await pressTestId('header-back');
    await pressTestId('dialog-discard');

    expect(await screen.findByTestId('camera-back')).toBeOnTheScreen();
    expect(adapters.fileStorage.files.size).toBe(0);
  });

  it('stays open with the photo when the disk is full', async () => {
    const { adapters, listContents } = await openTestClass();
    await takePhoto();

    adapters.fileStorage.isDiskFull = true;
    await pressWhenEnabled('crop-save');
    expect(await screen.findByTestId('snackbar')).toHaveTextContent(/space|full/);
    expect(await listContents()).toEqual([]);
    adapters.fileStorage.isDiskFull = false;
    await saveAndReturnToClass();

    expect(adapters.fileStorage.files.size).toBe(2);
  });

  it("saves the photo when the teacher's lock closes the screen", async () => {
    const adapters = createFakeAdapters();
    await setTestPin(await createTestContext(adapters));
    const { listBlocks } = await openTestClass({ adapters, section: 'teacher' });
    await pressTestId('teacher-enter');
    await enterPin(TEST_PIN);
    await takePhoto();
    await emitAppState('background');
    await emitAppState('active');

    fireEvent.press(within(await screen.findByTestId('pin-pad')).getByTestId('header-back'));

    await screen.findByTestId('block-image');
    expect(await listBlocks()).toMatchObject([{ authorRole: 'teacher' }]);
  });

  it('keeps the photo when the app is killed, and says so', async () => {
    const { relaunch } = await openTestClass({ section: 'homework' });
    await takePhoto();

    await relaunch();
    await screen.findByText('Photos recovered');
    await pressTestId('dialog-open');

    expect(await screen.findByTestId('block-image')).toBeOnTheScreen();
  });
});

describe('the gallery', () => {
  it('crops several photos in turn, or saves the rest at once', async () => {
    const files = await Promise.all([10, 20, 30].map((width) => createJpeg(width, 50)));
    const { listContents } = await pickPhotos(...files);

    await screen.findByText('Photo 1 of 3');
    await pressTestId('crop-rotate');
    await pressWhenEnabled('crop-save');
    await screen.findByText('Photo 2 of 3');
    await saveAndReturnToClass('crop-save-all');

    expect(await listContents()).toMatchObject([{ width: 50 }, { width: 20 }, { width: 30 }]);
  });

  it('explains a truncated file and continues with the readable ones', async () => {
    const { listContents } = await pickPhotos(await createTruncatedJpeg(), await createJpeg());

    await screen.findByText(/A photo is damaged/);
    await pressTestId('dialog-cancel');
    await saveAndReturnToClass();

    expect(await listContents()).toHaveLength(1);
  });

  it('keeps teacher mode while Android shows the picker', async () => {
    const { adapters, listBlocks } = await openTestClass({ section: 'teacher' });
    const uri = adapters.fileStorage.addExternalFile(await createJpeg(), 'jpg');
    const pick = jest.spyOn(adapters.mediaPicker, 'pick');
    let closePicker = () => {};
    pick.mockReturnValue(
      new Promise((resolve) => (closePicker = () => resolve([{ kind: 'photo', uri }]))),
    );
    for (const id of ['teacher-enter', 'class-add-photo', 'camera-gallery']) await pressTestId(id);
    await waitFor(() => expect(pick).toHaveBeenCalled());

    await emitAppState('background');
    await emitAppState('active');
    closePicker();
    await saveAndReturnToClass();

    expect(await listBlocks()).toMatchObject([{ authorRole: 'teacher' }]);
    expect(screen.queryByTestId('teacher-enter')).toBeNull();
  });

  it('stays on the camera when the pick is cancelled', async () => {
    await pickPhotos();

    await waitFor(() => expect(screen.getByTestId('camera-gallery')).toBeEnabled());

    expect(screen.getByTestId('camera-back')).toBeOnTheScreen();
  });

  it('works without the camera permission', async () => {
    const adapters = createFakeAdapters();
    adapters.capturePermissions.granted.camera = false;
    adapters.mediaPicker.selectPhoto(await createJpeg());
    const { listContents } = await openTestClass({ adapters });

    await pressTestId('class-add-photo');
    fireEvent.press(await screen.findByText('Choose from gallery'));
    await saveAndReturnToClass();

    expect(await listContents()).toHaveLength(1);
  });
});
