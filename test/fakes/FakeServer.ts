import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createBackupService } from '../../src/repositories/backup/backupService';
import { FakeApi, type FakeRequest, type FakeResponse } from './FakeApi';

const FAKE_SERVER_URL = 'https://backup.test';

/** The credentials of FakeServer's `user`. */
export const FAKE_CREDENTIALS = {
  serverUrl: FAKE_SERVER_URL,
  email: 'user@example.com',
  password: 'test-password',
};

interface FakeSocket {
  onopen: (() => void) | null;
  onmessage: ((event: { data?: string }) => void) | null;
  onclose: ((event: { code?: number }) => void) | null;
  send(message: unknown): void;
  close(): void;
}

function toRequest({ method = '', url, headers, data }: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${method.toUpperCase()} ${url}`,
    token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
    body: JSON.parse(typeof data === 'string' ? data : '{}'),
  };
}

function waitForDelay(delayMs: number, { signal }: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

/** An in-memory backup server behind the app's real axios client. */
export class FakeServer {
  readonly api = new FakeApi();
  readonly user = this.api.addUser(FAKE_CREDENTIALS.email, FAKE_CREDENTIALS.password);
  readonly requests: FakeRequest[] = [];
  /** Each authenticated socket with its token. */
  readonly sockets = new Map<FakeSocket, string>();
  readonly backupService = createBackupService(FAKE_SERVER_URL, {
    adapter: config => this.handleHttpRequest(config),
    openSocket: () => this.openSocket(),
  });

  /** Delays each response. The request takes effect at once. */
  delayMs = 0;
  isOffline = false;
  /** Answers 401 on every route that needs a token. */
  rejectsTokens = false;
  /** Replaces each response. The request still takes effect. */
  responseOverride?: FakeResponse;

  /** Sends the current summary to each socket, as the server does after a change. */
  publishSummaries(): void {
    this.sockets.forEach((token, socket) => {
      const user = this.api.usersByToken.get(token);
      if (user && !this.rejectsTokens) {
        socket.onmessage?.({ data: JSON.stringify(user.backup.getSummary()) });
      } else {
        this.closeSocket(socket, 4401);
      }
    });
  }

  closeSocket(socket: FakeSocket, code: number): void {
    this.sockets.delete(socket);
    socket.onclose?.({ code });
  }

  private async handleHttpRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    if (this.isOffline || config.baseURL !== FAKE_SERVER_URL) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = toRequest(config);
    this.requests.push(request);
    const apiResponse = this.api.handleRequest(
      this.rejectsTokens ? { ...request, token: undefined } : request,
    );
    if (this.delayMs > 0) {
      await waitForDelay(this.delayMs, config);
    }
    this.publishSummaries();

    const { status, body } = this.responseOverride ?? apiResponse;
    const data = body instanceof Uint8Array ? body.buffer : JSON.stringify(body);
    const response = { status, statusText: '', headers: {}, config, data };
    if (status >= 400) {
      throw new AxiosError(`status=${status}`, undefined, config, undefined, response);
    }
    return response;
  }

  private openSocket(): FakeSocket {
    const socket: FakeSocket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send: message => {
        this.sockets.set(socket, JSON.parse(String(message)).token);
        this.publishSummaries();
      },
      close: () => this.closeSocket(socket, 1000),
    };
    Promise.resolve().then(() =>
      this.isOffline ? this.closeSocket(socket, 1006) : socket.onopen?.(),
    );
    return socket;
  }
}
