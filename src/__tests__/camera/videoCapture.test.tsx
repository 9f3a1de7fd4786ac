import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTestClass, pressWhenEnabled, startVideoRecording } from '../../../test/cameraSteps';
import { createMp4Box } from '../../../test/mp4Files';
import { pressTestId } from '../../../test/notebookNavigation';
import { emitAppState } from '../../../test/renderApp';

async function pickVideo(durationSec: number, bytes?: Uint8Array) {
  const app = await openTestClass();
  app.adapters.mediaPicker.selectVideo(durationSec, bytes);
  await pressTestId('class-add-video');
  await pressTestId('camera-gallery');
  return app;
}

describe('recording', () => {
  it('adds a block with a poster and the duration of the file', async () => {
    const { listContents } = await openTestClass();
    await startVideoRecording();

    await pressTestId('camera-shutter');

    expect(await screen.findByRole('button', { name: 'Video, 0:12' })).toBeOnTheScreen();
    expect(await listContents()).toMatchObject([{ posterFileId: expect.any(String) }]);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  it('saves the video as feedback in teacher mode', async () => {
    const { listBlocks } = await openTestClass({ section: 'teacher' });
    await pressTestId('teacher-enter');
    await startVideoRecording();

    await pressTestId('camera-shutter');

    await screen.findByRole('button', { name: 'Video, 0:12' });
    expect(await listBlocks()).toMatchObject([{ authorRole: 'teacher' }]);
  });

  it('shows a live timer', async () => {
    await openTestClass();

    await startVideoRecording();

    expect(await screen.findByText(/^0:0[1-9] of 10:00$/)).toBeOnTheScreen();
  });

  it('keeps the screen awake until the video is saved', async () => {
    const { adapters } = await openTestClass();
    await startVideoRecording();
    await waitFor(() => expect(adapters.keepAwake.isActive).toBe(true));

    await pressTestId('camera-shutter');

    await waitFor(() => expect(adapters.keepAwake.isActive).toBe(false));
  });

  it('flips the camera before the recording only', async () => {
    await openTestClass();
    await pressTestId('class-add-video');

    await pressTestId('camera-flip');
    await pressWhenEnabled('camera-shutter');
    await screen.findByTestId('camera-timer');

    expect(screen.getByTestId('camera-front')).toBeOnTheScreen();
    expect(screen.getByTestId('camera-flip')).toBeDisabled();
  });

  it('saves before it closes', async () => {
    await openTestClass();
    await startVideoRecording();

    await pressTestId('header-back');

    expect(await screen.findByTestId('block-video')).toBeOnTheScreen();
  });

  it('explains the stop at 10 minutes', async () => {
    const { adapters, listContents } = await openTestClass();
    await startVideoRecording();
    expect(adapters.camera.recording?.limits.maxDurationSec).toBe(600);

    adapters.videoFiles.durationSec = 599.97;
    await act(async () => adapters.camera.stopRecording());

    expect(await screen.findByText(/limit of 10 minutes/)).toBeOnTheScreen();
    expect(await listContents()).toMatchObject([{ durationSec: 600 }]);
  });

  it('explains a denied microphone', async () => {
    const { adapters } = await openTestClass();
    adapters.capturePermissions.granted.microphone = false;

    await pressTestId('class-add-video');

    expect(await screen.findByText('The microphone is off')).toBeOnTheScreen();
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  it('stops in the background, keeps the video and says so on return', async () => {
    const { adapters, listContents } = await openTestClass();
    await startVideoRecording();

    await emitAppState('background');
    expect(adapters.camera.recording).toBeNull();
    await emitAppState('active');

    expect(await screen.findByText('Recording stopped')).toBeOnTheScreen();
    expect(await listContents()).toHaveLength(1);
  });

  it('keeps recording while iOS reports the app as inactive', async () => {
    const { adapters } = await openTestClass();
    await startVideoRecording();

    await emitAppState('inactive');

    expect(adapters.camera.recording).not.toBeNull();
  });

  it('still says so when the system kills the app before the return', async () => {
    const { relaunch } = await openTestClass();
    await startVideoRecording();
    await emitAppState('background');
    await screen.findByText('Recording stopped');

    await relaunch();

    expect(await screen.findByText('Recording stopped')).toBeOnTheScreen();
  });

  it('keeps the playable file of a recording that the camera reports as failed', async () => {
    const { adapters, listContents } = await openTestClass();
    await startVideoRecording();

    await act(async () => adapters.camera.failRecording());

    await screen.findByText('Recording stopped');
    expect(await listContents()).toMatchObject([{ durationSec: 12 }]);
  });

  it('keeps the playable part after a kill', async () => {
    const { relaunch, listContents } = await openTestClass();
    await startVideoRecording();

    await relaunch();

    await screen.findByText('Video recovered');
    expect(await listContents()).toMatchObject([{ durationSec: 12 }]);
  });

  it('leaves no block or file when a kill made the recording unplayable', async () => {
    const { adapters, relaunch, listContents } = await openTestClass();
    await startVideoRecording();

    adapters.videoFiles.durationSec = null;
    await relaunch();

    await screen.findByText("The video couldn't be saved");
    expect(await listContents()).toEqual([]);
    expect(adapters.fileStorage.files.size + adapters.fileStorage.externalFiles.size).toBe(0);
  });
});

describe('storage', () => {
  async function pressRecordWithFreeBytes(freeBytes: number) {
    const app = await openTestClass();
    app.adapters.fileStorage.freeBytes = freeBytes;
    await pressTestId('class-add-video');
    await pressWhenEnabled('camera-shutter');
    return app;
  }

  it('does not warn at 100 MB', async () => {
    await pressRecordWithFreeBytes(100_000_000);

    expect(await screen.findByTestId('camera-timer')).toBeOnTheScreen();
  });

  it('warns under 100 MB and links to Recently deleted', async () => {
    const { adapters } = await pressRecordWithFreeBytes(99_999_999);

    fireEvent.press(await screen.findByText('Free space in Recently deleted'));

    expect(await screen.findByRole('heading', { name: 'Recently deleted' })).toBeOnTheScreen();
    expect(adapters.camera.recording).toBeNull();
  });

  it('keeps a recording that reaches the free space', async () => {
    const { adapters, listContents } = await pressRecordWithFreeBytes(66_000_000);
    adapters.camera.videoBytes = new Uint8Array(5_900_000);
    await pressTestId('dialog-record');
    await screen.findByTestId('camera-timer');
    expect(adapters.camera.recording?.limits.maxSizeBytes).toBe(6_000_000);

    await act(async () => adapters.camera.stopRecording());

    await screen.findByText('Your phone is full');
    expect(await listContents()).toHaveLength(1);
  });

  it('keeps the recording for a retry when the block cannot be written', async () => {
    const { adapters } = await openTestClass();
    await startVideoRecording();

    adapters.sqlite.failAllWrites();
    await pressTestId('camera-shutter');
    await screen.findByText("The video isn't saved yet");
    adapters.sqlite.allowWrites();
    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByTestId('block-video')).toBeOnTheScreen();
    expect(adapters.fileStorage.files.size).toBe(3);
  });
});

describe('the gallery', () => {
  it('adds a video of exactly 10 minutes', async () => {
    await pickVideo(600.2);

    expect(await screen.findByRole('button', { name: 'Video, 10:00' })).toBeOnTheScreen();
  });

  it('stores a video without its location', async () => {
    const location = '+40.4168-003.7038/';
    const movieBox = createMp4Box('moov', createMp4Box('udta', Buffer.from(location)));

    const { adapters } = await pickVideo(12, movieBox);

    await screen.findByRole('button', { name: 'Video, 0:12' });
    const storedText = Buffer.concat([...adapters.fileStorage.files.values()]).toString();
    expect(storedText).toContain('moov');
    expect(storedText).not.toContain(location);
  });

  it('refuses a longer video and deletes its copy', async () => {
    const { adapters, listContents } = await pickVideo(754);

    await screen.findByText(/12:34 long, and the limit is 10 minutes/);

    expect(await listContents()).toEqual([]);
    expect(adapters.fileStorage.files.size + adapters.fileStorage.externalFiles.size).toBe(0);
  });

  it('refuses a video without a duration', async () => {
    const { adapters } = await pickVideo(0);

    expect(await screen.findByTestId('snackbar')).toHaveTextContent(/file/);
    expect(adapters.fileStorage.files.size).toBe(0);
  });
});
