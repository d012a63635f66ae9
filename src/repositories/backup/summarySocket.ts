import attempt from 'lodash/attempt';
import type { Unsubscribe } from '../../device/DeviceServices';
import type { Schemas, Summary } from './apiTypes';
import { isSummary } from './responseParsers';

const UNAUTHORIZED_CLOSE_CODE: Schemas['EventsCloseCode'] = 4401;
const RECONNECT_DELAY_MS = 5000;

export type SummarySocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface SummaryListener {
  onSummary(summary: Summary): void;
  onUnauthorized(): void;
}

/** Reconnects after a lost connection, until the server rejects the token or the caller unsubscribes. */
export function subscribeToSummary(
  openSocket: () => SummarySocket,
  authentication: Schemas['EventsAuthentication'],
  listener: SummaryListener,
): Unsubscribe {
  let socket: SummarySocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket() {
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify(authentication));
    socket.onmessage = event => {
      const message: unknown = attempt(JSON.parse, event.data);
      if (isSummary(message)) {
        listener.onSummary(message);
      }
    };
    socket.onclose = event => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) {
        listener.onUnauthorized();
      } else {
        reconnectTimer = setTimeout(connectSocket, RECONNECT_DELAY_MS);
      }
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores close() while the socket is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  };
}
