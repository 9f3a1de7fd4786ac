import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openClassWithRecordings, pressButton, startRecorder } from '../../../test/audioSteps';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { emitAppState } from '../../../test/renderApp';

async function openRecorder() {
  const app = await openClassWithRecordings();
  await startRecorder();
  return app;
}

describe('recording', () => {
  it('leaves paused time out of the recording', async () => {
    const { adapters, captureUntil } = await openRecorder();
    await captureUntil(5);

    await pressButton('Pause');
    adapters.audioRecorder.captureAudio(60_000);
    await pressButton('Resume');
    adapters.audioRecorder.captureAudio(2000);
    await pressButton('Stop');

    expect(await screen.findByTestId('audio-duration')).toHaveTextContent('0:07');
  });

  it('stores the measured levels and the marks with the block', async () => {
    const { captureUntil, listBlocks } = await openRecorder();
    await captureUntil(3, -15);
    await pressButton('Mark');
    await pressButton('Mark');
    await captureUntil(8, -45);
    await pressButton('Mark');
    await pressButton('Stop');
    await screen.findByText('Recording saved');

    expect((await listBlocks())[0].content).toMatchObject({
      bookmarksMs: [3000, 8000],
      levels: expect.arrayContaining([75, 25]),
    });
  });

  it('stops and saves at 60 minutes', async () => {
    const { adapters } = await openRecorder();

    adapters.audioRecorder.captureAudio(3_600_050);

    expect(await screen.findByText(/up to 60 minutes long.*\(60:00\) is saved/)).toBeOnTheScreen();
    expect(adapters.audioRecorder.isRecording).toBe(false);
  });

  it('keeps the screen awake and the recording mode only until it stops', async () => {
    const { adapters, captureUntil } = await openRecorder();
    await captureUntil(1);
    expect([adapters.keepAwake.isActive, adapters.audioModes.at(-1)]).toEqual([true, 'recording']);

    await pressButton('Stop');
    await screen.findByText('Recording saved');

    expect([adapters.keepAwake.isActive, adapters.audioModes.at(-1)]).toEqual([false, 'playback']);
  });

  it('leaves no block and no file after a confirmed discard', async () => {
    const { adapters, captureUntil, listBlocks } = await openRecorder();
    await captureUntil(4);

    fireEvent.press(screen.getByRole('button', { name: 'Discard recording' }));
    await pressButton('Discard');
    await screen.findByTestId('class-add-audio');

    expect(await listBlocks()).toEqual([]);
    expect(adapters.fileStorage.files.size).toBe(0);
  });
});

describe('notes while recording', () => {
  it('continues in another section and saves to the section where it started', async () => {
    const { captureUntil, listBlocks } = await openRecorder();

    await pressButton('Take notes while recording');
    fireEvent.press(await screen.findByTestId('class-tab-homework'));
    await captureUntil(12);
    fireEvent.press(within(screen.getByTestId('audio-bar')).getByLabelText('Mark'));
    await pressButton('Stop and save');
    await screen.findByText('Recording saved');

    expect(await listBlocks('general')).toMatchObject([
      { content: { durationSec: 12, bookmarksMs: [12_000] } },
    ]);
    expect(screen.queryByTestId('audio-bar')).toBeNull();
  });

  it('reopens the same recording from the toolbar', async () => {
    const { captureUntil } = await openRecorder();
    await captureUntil(9);
    await pressButton('Take notes while recording');

    await startRecorder();

    expect(screen.getByTestId('audio-timer')).toHaveTextContent('0:09');
  });

  it('does not render the class again when the timer advances', async () => {
    const adapters = createFakeAdapters();
    const Pager = jest.fn(adapters.Pager);
    const { captureUntil } = await openClassWithRecordings([], { ...adapters, Pager });
    await startRecorder();
    await pressButton('Take notes while recording');
    await captureUntil(1);
    Pager.mockClear();

    await captureUntil(2);
    await captureUntil(15);

    expect(Pager).not.toHaveBeenCalled();
  });

  it('ends feedback that is still recording when teacher mode ends', async () => {
    const { captureUntil, listBlocks } = await openClassWithRecordings();
    fireEvent.press(screen.getByTestId('class-tab-teacher'));
    await pressButton("I'm the teacher: add feedback");
    await startRecorder();
    await captureUntil(6);
    await pressButton('Take notes while recording');

    await pressButton('Done');
    await screen.findByText('Recording saved');

    expect(await listBlocks('teacher')).toMatchObject([{ authorRole: 'teacher' }]);
  });
});

describe('interruptions', () => {
  it('keeps the recording when the screen locks, and says so on return', async () => {
    const { adapters, captureUntil, listBlocks } = await openRecorder();
    await captureUntil(42);

    await emitAppState('background');
    await waitFor(async () => expect(await listBlocks()).toHaveLength(1));
    await emitAppState('active');

    expect(await screen.findByText(/screen was locked.*\(0:42\) is saved/)).toBeOnTheScreen();
    expect(adapters.audioRecorder.isRecording).toBe(false);
  });

  it('still says so when the app was killed in the background', async () => {
    const { captureUntil, relaunch } = await openRecorder();
    await captureUntil(42);
    await emitAppState('background');
    await screen.findByText('Recording stopped');

    await emitAppState('active');
    await relaunch();

    expect(await screen.findByText(/\(0:42\) is saved/)).toBeOnTheScreen();
  });

  it('continues while the app is only inactive', async () => {
    const { adapters, captureUntil } = await openRecorder();

    await emitAppState('inactive');
    await captureUntil(3);

    expect(adapters.audioRecorder.isRecording).toBe(true);
  });

  it('keeps the recording after a call, with the duration of its content', async () => {
    const { adapters, captureUntil, listBlocks } = await openRecorder();
    await captureUntil(30);

    adapters.audioRecorder.captureAudio(1000);
    adapters.audioRecorder.isRecording = false;

    expect(await screen.findByText(/took the microphone.*\(0:31\) is saved/)).toBeOnTheScreen();
    expect(await listBlocks()).toMatchObject([{ content: { durationSec: 31 } }]);
  });

  it('pauses again when the system resumes a paused recorder', async () => {
    const { adapters } = await openRecorder();
    await pressButton('Pause');

    adapters.audioRecorder.isRecording = true;

    await waitFor(() => expect(adapters.audioRecorder.isRecording).toBe(false));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('reports a recording that a kill cut off, and leaves no block or file', async () => {
    const { adapters, captureUntil, listBlocks, relaunch } = await openRecorder();
    await captureUntil(25);

    await relaunch();

    expect(await screen.findByText(/Pauta closed.*no playable audio/)).toBeOnTheScreen();
    expect(await listBlocks()).toEqual([]);
    expect(adapters.fileStorage.files.size).toBe(0);
  });

  it('recovers a finalized file and its marks after a kill', async () => {
    const { adapters, captureUntil, listBlocks, relaunch } = await openRecorder();
    await captureUntil(5);
    await pressButton('Mark');
    await captureUntil(25);
    adapters.sqlite.failAllWrites();
    await pressButton('Stop');
    await screen.findByText("Your recording isn't saved yet");
    adapters.sqlite.allowWrites();

    await relaunch();

    expect(await screen.findByText(/Pauta closed.*\(0:25\) is saved/)).toBeOnTheScreen();
    expect(await listBlocks()).toMatchObject([{ content: { bookmarksMs: [5000] } }]);
  });
});

describe('full disk', () => {
  it('refuses to start, and starts once there is space', async () => {
    const { adapters } = await openClassWithRecordings();
    adapters.fileStorage.freeBytes = 1000;

    fireEvent.press(screen.getByTestId('class-add-audio'));
    await screen.findByText(/Your phone is full/);
    expect(adapters.fileStorage.files.size).toBe(0);

    adapters.fileStorage.freeBytes = 1e9;
    await pressButton('Try again');
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('stops and saves before the disk fills', async () => {
    const { adapters } = await openRecorder();

    adapters.fileStorage.freeBytes = 9_000_000;
    adapters.audioRecorder.captureAudio(10_000);

    expect(await screen.findByText(/ran out of space.*\(0:10\) is saved/)).toBeOnTheScreen();
  });

  it('keeps the audio after a failed save, and saves it once on retry', async () => {
    const { adapters, captureUntil, listBlocks } = await openRecorder();
    await captureUntil(7);
    adapters.sqlite.failAllWrites();
    await pressButton('Stop');
    await screen.findByText(/The audio is safe, but your phone is full/);

    adapters.sqlite.allowWrites();
    await pressButton('Try again');

    expect(await screen.findByTestId('audio-duration')).toHaveTextContent('0:07');
    expect(await listBlocks()).toHaveLength(1);
  });
});

describe('microphone', () => {
  it('explains a denied permission and checks again on return from Settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const { adapters } = await openClassWithRecordings();
    adapters.audioRecorder.isPermissionGranted = false;

    fireEvent.press(screen.getByTestId('class-add-audio'));
    await screen.findByText('The microphone is off');
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalled();

    await emitAppState('background');
    adapters.audioRecorder.isPermissionGranted = true;
    await emitAppState('active');
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('leaves no file when the recorder cannot start', async () => {
    const { adapters } = await openClassWithRecordings();
    jest.spyOn(adapters.audioRecorder, 'record').mockImplementation(() => {
      throw new Error('start failed');
    });

    fireEvent.press(screen.getByTestId('class-add-audio'));

    expect(await screen.findByText("Recording didn't start")).toBeOnTheScreen();
    expect(adapters.fileStorage.files.size).toBe(0);
  });
});
