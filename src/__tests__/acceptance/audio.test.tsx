import { act, screen } from '@testing-library/react-native';

import { openClassWithRecordings, pressButton, startRecorder } from '../../../test/audioSteps';
import { createFinishedMp4 } from '../../../test/mp4Files';

it('acceptance check 5: a 20 s recording shows 0:20 and plays back', async () => {
  const { adapters, captureUntil } = await openClassWithRecordings();
  await startRecorder();
  await captureUntil(20);
  await pressButton('Stop');

  expect(await screen.findByTestId('audio-duration')).toHaveTextContent('0:20');

  await pressButton('Play: Audio recording');
  const [playback] = adapters.audioPlaybacks;
  act(() => playback.emitProgress(3000));

  expect([...adapters.fileStorage.readUri(playback.uri)]).toEqual([...createFinishedMp4(20_000)]);
  expect(screen.getByTestId('audio-position')).toHaveTextContent('0:03');
});
