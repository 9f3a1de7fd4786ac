import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';

import { createNativeBackupTransport } from '../../adapters/native/createNativeBackupTransport';
import { createNativeNetworkMonitor } from '../../adapters/native/createNativeNetworkMonitor';
import { listenForRevisions } from '../../lib/backupApi/liveUpdates';
import { getChunk, putChunk } from '../../lib/backupApi/mediaRequests';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const transport = createNativeBackupTransport('https://backup.test/')!;

describe('the backup transport', () => {
  it.each([undefined, ''])('is null when the API address is %p', (apiUrl) => {
    expect(createNativeBackupTransport(apiUrl)).toBeNull();
  });

  it('hands a chunk to expo/fetch as bytes, with its range and digest', async () => {
    const body = new TextEncoder().encode('abc');
    const { buffer } = new TextEncoder().encode('{"receivedBytes":7}');
    (fetch as jest.Mock).mockResolvedValue({ status: 202, arrayBuffer: async () => buffer });
    const file = { id: 'file', mime: 'video/mp4', sizeBytes: 10 } as const;

    expect(await putChunk({ transport, token: 'token' }, file, 4, body)).toBe(7);

    expect(fetch).toHaveBeenCalledWith('https://backup.test/backup/media/file', {
      method: 'PUT',
      body,
      credentials: 'omit',
      signal: expect.anything(),
      headers: {
        Authorization: 'Bearer token',
        'Content-Type': 'video/mp4',
        'Content-Range': 'bytes 4-6/10',
        'Content-Digest': 'sha-256=:ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=:',
      },
    });
  });

  it('times out a response whose body never settles, as on Android after a cut', async () => {
    jest.useFakeTimers();
    (fetch as jest.Mock).mockResolvedValue({
      status: 206,
      arrayBuffer: () => new Promise(() => {}),
    });

    const outcome = getChunk({ transport }, 'file', 0, 10).catch((error) => error.name);
    await jest.advanceTimersByTimeAsync(120_000);
    jest.useRealTimers();

    expect(await outcome).toBe('NetworkError');
  });

  it('opens the socket with the token as a subprotocol, and closes it on abort', async () => {
    const socket = { onmessage: jest.fn(), onclose: jest.fn(), close: () => socket.onclose() };
    const WebSocket = jest.fn(() => socket);
    Object.assign(globalThis, { WebSocket });
    const controller = new AbortController();
    const onRevision = jest.fn();

    const closing = listenForRevisions(
      { transport, token: 'token', signal: controller.signal },
      onRevision,
    );
    socket.onmessage({ data: 'not JSON' });
    socket.onmessage({ data: '{"type":"revision","cursor":"latest"}' });
    controller.abort();
    await closing;

    expect(WebSocket).toHaveBeenCalledWith('wss://backup.test/backup/live', [
      'pauta.v1',
      'bearer.token',
    ]);
    expect(onRevision.mock.calls).toEqual([['latest']]);
  });
});

describe('the network monitor', () => {
  it("turns off NetInfo's requests to a third-party host", () => {
    createNativeNetworkMonitor();

    const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0]!;
    expect(configuration.reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    ['wifi', true, false, { isConnected: true, isCellular: false }],
    ['cellular', true, true, { isConnected: true, isCellular: true }],
    ['vpn', true, true, { isConnected: true, isCellular: true }],
    ['none', false, false, { isConnected: false, isCellular: false }],
    ['unknown', null, false, { isConnected: true, isCellular: false }],
  ])('maps the connection type %s', (type, isConnected, isConnectionExpensive, expectedStatus) => {
    const listener = jest.fn();
    createNativeNetworkMonitor().subscribe(listener);

    const [reportState] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;
    reportState({ type, isConnected, details: { isConnectionExpensive } } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expectedStatus);
  });
});
