import { fetch } from 'expo/fetch';

import type { BackupTransport } from '../BackupAdapters';

export function createNativeBackupTransport(apiUrl: string | undefined): BackupTransport | null {
  if (!apiUrl) {
    return null;
  }
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    jsonAdapter: 'xhr',
    fetchBinary: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
    openSocket(url, protocols, { onMessage, onClose }) {
      const socket = new WebSocket(url, protocols);
      socket.onmessage = ({ data }) => onMessage(String(data));
      // A failed connection emits `close` too.
      socket.onclose = () => onClose();
      return () => socket.close();
    },
  };
}
