import axios, { type AxiosAdapter } from 'axios';
import type { Unsubscribe } from '../../device/DeviceServices';
import { AuthClient } from './AuthClient';
import { BackupClient } from './BackupClient';
import type { RequestOptions } from './sendRequest';
import { subscribeToSummary, type SummaryListener, type SummarySocket } from './summarySocket';

export interface Connection {
  serverUrl: string;
  token: string;
}

/** Access to the backup server, which an entry point passes to App. */
export interface BackupService {
  /** Used until the user signs in with another address. */
  defaultServerUrl: string;
  createAuthClient(serverUrl: string): AuthClient;
  createBackupClient(connection: Connection, options?: RequestOptions): BackupClient;
  subscribeToSummary(connection: Connection, listener: SummaryListener): Unsubscribe;
}

interface Transport {
  adapter?: AxiosAdapter;
  openSocket(url: string): SummarySocket;
}

const NETWORK_TRANSPORT: Transport = { openSocket: url => new WebSocket(url) };

export function createBackupService(
  defaultServerUrl: string,
  { adapter, openSocket }: Transport = NETWORK_TRANSPORT,
): BackupService {
  return {
    defaultServerUrl,

    createAuthClient(serverUrl) {
      return new AuthClient(axios.create({ baseURL: serverUrl, adapter }));
    },

    createBackupClient({ serverUrl, token }, options) {
      const headers = { Authorization: `Bearer ${token}` };
      return new BackupClient(axios.create({ baseURL: serverUrl, adapter, headers }), options);
    },

    subscribeToSummary({ serverUrl, token }, listener) {
      const socketUrl = `${serverUrl.replace(/^http/, 'ws')}/events`;
      return subscribeToSummary(() => openSocket(socketUrl), { token }, listener);
    },
  };
}
