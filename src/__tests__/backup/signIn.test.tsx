import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';

import App from '../../../App';
import { createSignedOutDevice, EMAIL, readNoteTexts } from '../../../test/backupDevices';
import { createSyncedDevices } from '../../../test/backupFixtures';
import { createErrorResponse } from '../../../test/backupServer/http';
import { InMemoryBackupServer } from '../../../test/backupServer/InMemoryBackupServer';
import {
  expectBackupStatus,
  openBackupScreen,
  submitEmail,
  submitSignIn,
} from '../../../test/backupSteps';
import { setCurrentTime } from '../../../test/clock';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { pressTestId } from '../../../test/notebookNavigation';
import { renderApp } from '../../../test/renderApp';
import { signOut } from '../../services/backup/account';

const OTHER_EMAIL = 'other@example.com';

afterEach(() => jest.useRealTimers());

async function openSignIn() {
  const server = new InMemoryBackupServer();
  const { adapters } = await createSignedOutDevice(server);
  await renderApp({ adapters });
  await openBackupScreen();
  await pressTestId('backup-sign-in');
  return { server, adapters };
}

describe('sign-in', () => {
  it('takes the code from a pasted sentence and keeps the token in secure storage', async () => {
    const { server, adapters } = await openSignIn();

    await submitEmail(' Student@Example.com ');
    const field = await screen.findByLabelText('6-digit code');
    fireEvent.changeText(field, `For 10 minutes, your code is ${server.codes.get(EMAIL)}.`);

    await expectBackupStatus('Everything is backed up');
    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
    expect(await adapters.secureStorage.getItem('backupToken')).not.toBeNull();
  });

  it('explains a malformed email without sending it', async () => {
    const { server } = await openSignIn();

    await submitEmail('student.example.com');

    expect(await screen.findByText('Type an email like name@example.com')).toBeOnTheScreen();
    expect(server.requestLog).toEqual([]);
  });

  it('shows "Invalid code" after a 401', async () => {
    await openSignIn();
    await submitEmail(EMAIL);

    fireEvent.changeText(await screen.findByTestId('sign-in-code'), '000000');

    expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
  });

  it('shows "Can\'t sign in now" when the server is unreachable', async () => {
    const { adapters } = await openSignIn();
    await act(async () => adapters.network.setConnection('none'));

    await submitEmail(EMAIL);

    expect(await screen.findByText("Can't sign in now")).toBeOnTheScreen();
    expect(screen.getByTestId('sign-in-email')).toHaveDisplayValue(EMAIL);
  });

  it('says how long to wait when rate limited', async () => {
    const { server } = await openSignIn();
    const response = createErrorResponse(429, 'throttled');
    response.headers['retry-after'] = '700';
    server.faults.push({ route: /request-code/, response });

    await submitEmail(EMAIL);

    expect(await screen.findByText('Wait 12 minutes, then try again.')).toBeOnTheScreen();
  });

  it('offers a new code after 30 seconds', async () => {
    const { server } = await openSignIn();
    await submitEmail(EMAIL);
    await screen.findByText(/^New code in 0:/);
    expect(screen.queryByText('Send a new code')).toBeNull();

    setCurrentTime(Date.now() + 30_000);
    fireEvent.press(await screen.findByText('Send a new code'));

    await screen.findByText(/^New code in 0:/);
    expect(server.requestLog).toEqual(['POST /auth/request-code', 'POST /auth/request-code']);
  });

  it('explains a build without an API address', async () => {
    await renderAsync(<App adapters={{ ...createFakeAdapters(), backupTransport: null }} />);

    await pressTestId('folders-restore');

    expect(await screen.findByText("Backup isn't available")).toBeOnTheScreen();
  });
});

describe('sign-in to a different account', () => {
  async function startAccountChange() {
    const { server, phone } = await createSyncedDevices();
    await signOut(phone);
    await renderApp({ adapters: phone.adapters });
    await openBackupScreen();
    await pressTestId('backup-sign-in');
    await submitSignIn(server, OTHER_EMAIL);
    await screen.findByText('Back up to this account?');
    return { phone, records: server.getNotebook(OTHER_EMAIL).records };
  }

  it('uploads the notebook once the student agrees', async () => {
    const { records } = await startAccountChange();
    expect(records.size).toBe(0);

    await pressTestId('dialog-confirm');

    await waitFor(() => expect(records.size).toBe(3));
    await expectBackupStatus('Everything is backed up');
  });

  it('stays signed out when the student declines', async () => {
    const { phone, records } = await startAccountChange();

    await pressTestId('dialog-cancel');

    await screen.findByTestId('sign-in-email');
    expect(records.size).toBe(0);
    expect(await phone.adapters.secureStorage.getItem('backupToken')).toBeNull();
    expect((await readNoteTexts(phone)).live).toEqual(['original']);
  });
});
