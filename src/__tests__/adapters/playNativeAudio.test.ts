import { createAudioPlayer } from 'expo-audio';

import { playNativeAudio } from '../../adapters/native/playNativeAudio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

function createPlayback() {
  const listeners = new Set<(status) => void>();
  const player = {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    seekTo: jest.fn(async () => {}),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const handlers = { onProgress: jest.fn(), onEnd: jest.fn() };
  const playback = playNativeAudio({ uri: 'file:///a.m4a', startMs: 5000, rate: 1.5, ...handlers });

  async function emitStatus(status) {
    const defaults = { isLoaded: true, playing: false, currentTime: 5, duration: 20, error: null };
    listeners.forEach((listener) => listener({ ...defaults, ...status }));
    await Promise.resolve();
  }

  return { player, playback, emitStatus, ...handlers };
}

async function startPlayback() {
  const harness = createPlayback();
  await harness.emitStatus({});
  await harness.emitStatus({ playing: true });
  return harness;
}

it('seeks exactly once the file is loaded, and then plays at the rate', async () => {
  const { player, emitStatus } = createPlayback();
  await emitStatus({ isLoaded: false });
  expect(player.play).not.toHaveBeenCalled();

  await emitStatus({ isLoaded: true });

  expect(player.seekTo).toHaveBeenCalledWith(5, 0, 0);
  expect(player.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
  expect(player.play).toHaveBeenCalledTimes(1);
});

it('keeps the audio session active for a recording in progress', () => {
  createPlayback();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(
    'file:///a.m4a',
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

it('ignores the old position while a seek is pending', async () => {
  const { playback, emitStatus, onProgress } = await startPlayback();

  playback.seek(15_000);
  await emitStatus({ playing: true, currentTime: 5.2 });
  await emitStatus({ playing: true, currentTime: 15 });

  expect(onProgress.mock.calls).toEqual([[5000], [15_000]]);
});

it('continues when a settling seek reports a pause at the start position', async () => {
  const { emitStatus, onEnd } = await startPlayback();

  await emitStatus({ playing: false, currentTime: 5 });

  expect(onEnd).not.toHaveBeenCalled();
});

it('continues through buffering', async () => {
  const { emitStatus, onEnd } = await startPlayback();

  await emitStatus({ playing: false, isBuffering: true });

  expect(onEnd).not.toHaveBeenCalled();
});

it.each([
  ['finished', 'the file ends', { didJustFinish: true }],
  ['finished', 'it pauses at the end', { currentTime: 20 }],
  ['interrupted', 'backgrounding or a call pauses it', { currentTime: 8 }],
  ['failed', 'decoding fails', { error: 'Source error' }],
])('releases the player as %s when %s', async (expectedReason, _cause, status) => {
  const { player, emitStatus, onEnd } = await startPlayback();

  await emitStatus(status);

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
  expect(player.release).toHaveBeenCalledTimes(1);
});

it('never plays after a stop during the first seek', async () => {
  const { player, playback, emitStatus, onEnd } = createPlayback();

  const loading = emitStatus({});
  playback.stop();
  await loading;

  expect(player.play).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});
