import type { BackupAdapters, NetworkMonitor } from '../../src/adapters/BackupAdapters';
import { createNativeBackupTransport } from '../../src/adapters/native/createNativeBackupTransport';
import { previewOptions } from '../previewOptions';

// In Chromium, NetInfo listens to `navigator.connection` and can miss `online` and `offline`.
const previewNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const reportStatus = () => listener({ isConnected: navigator.onLine, isCellular: false });
    const controller = new AbortController();
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

export function createPreviewBackupAdapters(): BackupAdapters {
  return {
    backupTransport: createNativeBackupTransport(previewOptions.apiUrl),
    network: previewNetworkMonitor,
  };
}
