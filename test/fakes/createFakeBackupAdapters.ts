import { FakeBackupTransport } from './FakeBackupTransport';
import { FakeNetwork } from './FakeNetwork';

export function createFakeBackupAdapters() {
  const network = new FakeNetwork();
  return { network, backupTransport: new FakeBackupTransport(network) };
}
