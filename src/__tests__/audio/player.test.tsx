import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openClassWithRecordings, pressButton, startRecorder } from '../../../test/audioSteps';
import { emitAppState } from '../../../test/renderApp';

async function playLesson() {
  const { adapters } = await openClassWithRecordings([{ caption: 'Lesson' }, { caption: 'Poem' }]);
  await pressButton('Play: Lesson');
  return { adapters, playback: adapters.audioPlaybacks[0] };
}

it('creates no player until a block is played', async () => {
  const { adapters } = await openClassWithRecordings([{ caption: 'Lesson' }]);

  await screen.findByRole('button', { name: 'Play: Lesson', disabled: false });

  expect(adapters.audioPlaybacks).toEqual([]);
});

it('resumes from the paused position at the chosen speed', async () => {
  const { adapters, playback } = await playLesson();
  act(() => playback.emitProgress(31_000));
  await pressButton('Speed: 1.0×');

  await pressButton('Pause: Lesson');
  await pressButton('Play: Lesson');

  expect(adapters.audioPlaybacks).toMatchObject([
    { isPlaying: false, rate: 1.25 },
    { isPlaying: true, rate: 1.25, positionMs: 31_000 },
  ]);
});

it('skips by 10 seconds within the recording', async () => {
  const { playback } = await playLesson();
  act(() => playback.emitProgress(4000));

  await pressButton('Back 10 seconds');
  expect(playback.positionMs).toBe(0);

  await pressButton('Forward 10 seconds');
  expect(playback.positionMs).toBe(10_000);
});

it('plays from a bookmark', async () => {
  const { adapters } = await openClassWithRecordings([{ bookmarksMs: [65_400] }]);
  await screen.findByRole('button', { name: /^Play: /, disabled: false });

  await pressButton('Play from the mark at 1:05');

  expect(adapters.audioPlaybacks).toMatchObject([{ isPlaying: true, positionMs: 65_400 }]);
});

it('seeks by screen reader and speaks the position', async () => {
  const { playback } = await playLesson();
  const seekBar = screen.getByRole('adjustable', { name: 'Position: Lesson' });

  fireEvent(seekBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(playback.positionMs).toBe(5000);
  expect(seekBar).toHaveAccessibilityValue({ text: '0:05 of 1:40' });
});

it('seeks to where a drag ends', async () => {
  await openClassWithRecordings([{}]);
  const seekBar = await screen.findByRole('adjustable');
  await fireEventAsync(seekBar, 'layout', { nativeEvent: { layout: { width: 200, height: 48 } } });

  await act(async () =>
    fireGestureHandler(getByGestureTestId('audio-seek-drag'), [
      { state: State.BEGAN, x: 10 },
      { state: State.ACTIVE, x: 40 },
      { state: State.END, x: 150 },
    ]),
  );

  expect(screen.getByTestId('audio-position')).toHaveTextContent('1:15');
});

it('returns to the start and lets the screen sleep when it finishes', async () => {
  const { adapters, playback } = await playLesson();
  act(() => playback.emitProgress(99_000));
  expect(adapters.keepAwake.isActive).toBe(true);

  act(() => playback.emitEnd('finished'));

  expect(screen.getByRole('adjustable', { name: 'Position: Lesson' })).toHaveAccessibilityValue({
    now: 0,
  });
  expect(adapters.keepAwake.isActive).toBe(false);
});

describe('one thing plays at a time', () => {
  it('stops the first recording when a second one plays', async () => {
    const { adapters } = await playLesson();

    await pressButton('Play: Poem');

    expect(adapters.audioPlaybacks).toMatchObject([{ isPlaying: false }, { isPlaying: true }]);
    expect(screen.getByRole('button', { name: 'Play: Lesson' })).toBeOnTheScreen();
  });

  it('stops when a recording starts', async () => {
    const { playback } = await playLesson();

    await startRecorder();

    expect(playback.isPlaying).toBe(false);
  });

  it('stops in the background', async () => {
    const { playback } = await playLesson();

    await emitAppState('background');

    expect(playback.isPlaying).toBe(false);
  });

  it('stops when the student leaves the class', async () => {
    const { playback } = await playLesson();

    fireEvent.press(screen.getByTestId('header-back'));

    await waitFor(() => expect(playback.isPlaying).toBe(false));
  });

  it('keeps the recording mode when a block plays during a recording', async () => {
    const { adapters, captureUntil } = await openClassWithRecordings([{ caption: 'Lesson' }]);
    await startRecorder();
    await pressButton('Take notes while recording');

    await pressButton('Play: Lesson');
    await captureUntil(2);

    expect(adapters.audioModes.at(-1)).toBe('recording');
    expect(adapters.audioPlaybacks).toMatchObject([{ isPlaying: true }]);
  });
});

describe('bad files', () => {
  it('says that a damaged file cannot be played', async () => {
    const { playback } = await playLesson();

    act(() => playback.emitEnd('failed'));

    expect(screen.getByText(/This recording can't be played/)).toBeOnTheScreen();
  });

  it('shows a notice in place of the player when the file is missing', async () => {
    const { adapters, relaunch } = await openClassWithRecordings([{}]);
    adapters.fileStorage.files.clear();

    await relaunch();
    fireEvent.press(await screen.findByTestId('folders-continue'));

    expect(await screen.findByTestId('missing-file')).toBeOnTheScreen();
    expect(screen.queryByTestId('audio-play')).toBeNull();
  });
});
