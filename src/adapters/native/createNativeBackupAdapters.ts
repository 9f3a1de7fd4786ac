import type { BackupAdapters } from '../BackupAdapters';
import { createNativeBackupTransport } from './createNativeBackupTransport';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';

export function createNativeBackupAdapters(): BackupAdapters {
  return {
    backupTransport: createNativeBackupTransport(process.env.EXPO_PUBLIC_API_URL),
    network: createNativeNetworkMonitor(),
  };
}
