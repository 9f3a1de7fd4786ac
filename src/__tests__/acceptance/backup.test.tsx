import { act, screen } from '@testing-library/react-native';

import { createDevice, EMAIL } from '../../../test/backupDevices';
import { InMemoryBackupServer } from '../../../test/backupServer/InMemoryBackupServer';
import { expectBackupStatus, openBackupScreen } from '../../../test/backupSteps';
import { openTestClass, pressWhenEnabled, startVideoRecording } from '../../../test/cameraSteps';
import { openLatestClass, pressTestId } from '../../../test/notebookNavigation';

it('acceptance check 12: a video is queued in airplane mode and uploads after reconnecting', async () => {
  const server = new InMemoryBackupServer();
  const { adapters } = await createDevice(server);
  adapters.network.setConnection('none');
  const { listBlocks } = await openTestClass({ adapters });
  await startVideoRecording();
  await pressWhenEnabled('camera-shutter');
  await screen.findByTestId('class-block-video');
  await pressTestId('header-back');

  await openBackupScreen();
  await pressTestId('backup-start');
  await screen.findByText('Queued, waiting for a connection');
  await expectBackupStatus('3 items waiting');
  await pressTestId('header-back');
  await pressTestId('tab-folders');
  await openLatestClass();
  expect(await screen.findByText('Queued, waiting for a connection')).toBeOnTheScreen();

  await act(async () => adapters.network.setConnection('cellular'));

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  const [block] = await listBlocks();
  expect(server.getNotebook(EMAIL).records.get(block!.id)?.data).toMatchObject({
    content: block!.content,
  });
});
