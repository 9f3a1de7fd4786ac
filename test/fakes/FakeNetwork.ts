import type { NetworkMonitor } from '../../src/adapters/BackupAdapters';
import type { NetworkStatus } from '../../src/types/backup';

export class FakeNetwork implements NetworkMonitor {
  status: NetworkStatus = { isConnected: true, isCellular: false };
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  setConnection(connection: 'wifi' | 'cellular' | 'none') {
    this.status = { isConnected: connection !== 'none', isCellular: connection === 'cellular' };
    this.listeners.forEach((listener) => listener(this.status));
  }

  subscribe(listener: (status: NetworkStatus) => void) {
    this.listeners.add(listener);
    listener(this.status);
    return () => void this.listeners.delete(listener);
  }
}
