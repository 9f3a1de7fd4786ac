import type { AxiosRequestConfig } from 'axios';

import type { NetworkStatus } from '../types/backup';

export type BinaryRequest = {
  method: 'GET' | 'HEAD' | 'PUT';
  headers: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  signal: AbortSignal;
};

export type BinaryResponse = {
  status: number;
  headers: { get(name: string): string | null };
  arrayBuffer(): Promise<ArrayBuffer>;
};

export type SocketHandlers = { onMessage: (data: string) => void; onClose: () => void };

/** The connections to the backup server. */
export interface BackupTransport {
  /** Without a trailing slash. */
  apiUrl: string;
  /** The axios adapter for JSON requests. */
  jsonAdapter: AxiosRequestConfig['adapter'];
  /** Sends and receives file chunks. React Native's XMLHttpRequest would base64-encode them. */
  fetchBinary(url: string, request: BinaryRequest): Promise<BinaryResponse>;
  /** Returns a function that closes the socket. */
  openSocket(url: string, protocols: string[], handlers: SocketHandlers): () => void;
}

export interface NetworkMonitor {
  /** Reports the current status, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}

export type BackupAdapters = {
  /** Null in a build without an API address. */
  backupTransport: BackupTransport | null;
  network: NetworkMonitor;
};
