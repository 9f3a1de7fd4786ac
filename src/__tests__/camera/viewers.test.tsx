import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { startRecorder } from '../../../test/audioSteps';
import { createPhotoContent, createVideoContent } from '../../../test/cameraFactories';
import { openTestClass, setLayoutSize } from '../../../test/cameraSteps';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { pressTestId } from '../../../test/notebookNavigation';
import { emitAppState } from '../../../test/renderApp';
import { removeUnreferencedFiles } from '../../services/mediaFiles';

async function openPhoto() {
  await openTestClass({ createContent: (context) => createPhotoContent(context, 'The board') });
  fireEvent.press(await screen.findByRole('button', { name: 'The board' }));
  await screen.findByTestId('viewer-viewport');
  await setLayoutSize('viewer-viewport', 400, 600);
}

function performGesture(testId: string, update: object) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...update, scale: 1, translationX: 0, translationY: 0 },
      update,
      { state: State.END, ...update },
    ]),
  );
}

function expectTransform(translateX: number, translateY: number, scale: number) {
  return waitFor(() =>
    expect(screen.getByTestId('viewer-content')).toHaveAnimatedStyle({
      transform: [{ translateX }, { translateY }, { scale }],
    }),
  );
}

describe('the image viewer', () => {
  it('shows the caption and uses it as the label of the image', async () => {
    await openPhoto();

    expect(screen.getByText('The board')).toBeOnTheScreen();
    expect(screen.getByLabelText('The board')).toBeOnTheScreen();
  });

  it('zooms with buttons from 1× to 5×', async () => {
    await openPhoto();
    expect(screen.getByTestId('zoom-out')).toBeDisabled();

    for (let count = 0; count < 4; count++) await pressTestId('zoom-in');

    expect(screen.getByText('5×')).toBeOnTheScreen();
    expect(screen.getByTestId('zoom-in')).toBeDisabled();
  });

  it.each([
    [9, 5],
    [0.2, 1],
  ])('limits a pinch by %d to %d×', async (scale, expected) => {
    await openPhoto();

    await performGesture('zoom-pinch', { scale, focalX: 200, focalY: 300 });

    await expectTransform(0, 0, expected);
  });

  it('stops a pan at the edges of the image', async () => {
    await openPhoto();
    await performGesture('zoom-pinch', { scale: 3, focalX: 200, focalY: 300 });

    await performGesture('zoom-pan', { translationX: 5000, translationY: -5000 });

    await expectTransform(400, -150, 3);
  });

  it('pans with buttons', async () => {
    await openPhoto();
    await performGesture('zoom-pinch', { scale: 3, focalX: 200, focalY: 300 });

    fireEvent.press(await screen.findByRole('button', { name: 'Show the right side' }));

    await expectTransform(-200, 0, 3);
  });

  it('zooms in on the point of a double tap', async () => {
    await openPhoto();

    await performGesture('zoom-double-tap', { x: 100, y: 300 });

    await expectTransform(150, 0, 2.5);
  });

  it('offers no "Write over" to a student in the Teacher section', async () => {
    await openTestClass({ section: 'teacher', createContent: createPhotoContent });

    await pressTestId('block-image');
    await screen.findByTestId('zoom-in');

    expect(screen.queryByText('Write over')).toBeNull();
  });
});

describe('the video player', () => {
  async function openVideo() {
    const app = await openTestClass({
      createContent: (context) => createVideoContent(context, 'Long division'),
    });
    fireEvent.press(await screen.findByRole('button', { name: 'Long division, 1:15' }));
    return app;
  }

  it('pauses in the background', async () => {
    await openVideo();
    expect(await screen.findByTestId('video-player')).toHaveAccessibilityValue({ text: 'playing' });

    await emitAppState('background');

    expect(screen.getByTestId('video-player')).toHaveAccessibilityValue({ text: 'paused' });
  });

  it('explains a video that cannot be played', async () => {
    await openVideo();

    fireEvent(await screen.findByTestId('video-player'), 'error');

    expect(screen.getByText("This video can't be played")).toBeOnTheScreen();
  });

  it('waits until an audio recording is saved', async () => {
    const { listContents } = await openTestClass({ createContent: createVideoContent });
    await startRecorder();
    await pressTestId('audio-take-notes');

    await pressTestId('block-video');
    await screen.findByTestId('audio-guard');

    expect(screen.queryByTestId('video-player')).toBeNull();
    expect(await listContents()).toHaveLength(1);
  });
});

describe.each([
  ['photo', createPhotoContent, 'block-image'],
  ['video', createVideoContent, 'block-video'],
])('a %s block', (_kind, createContent, testId) => {
  it('says that its file is missing', async () => {
    const adapters = createFakeAdapters();
    await openTestClass({
      adapters,
      createContent: async (context) => {
        const content = await createContent(context);
        adapters.fileStorage.files.clear();
        return content;
      },
    });

    expect(await screen.findByText('This file is missing')).toBeOnTheScreen();
  });

  it('has its files again after its delete is undone', async () => {
    const { adapters, context } = await openTestClass({ createContent });
    const paths = [...adapters.fileStorage.files.keys()];

    for (const id of ['class-block-menu', 'block-menu-delete', 'dialog-confirm']) {
      await pressTestId(id);
    }
    await screen.findByTestId('snackbar-action');
    await removeUnreferencedFiles(context);
    await pressTestId('snackbar-action');

    expect(await screen.findByTestId(testId)).toBeOnTheScreen();
    expect([...adapters.fileStorage.files.keys()]).toEqual(paths);
  });
});
