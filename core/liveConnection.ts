import {
  LIVE_CLOSE_FORBIDDEN,
  LIVE_CLOSE_UNAUTHORIZED,
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  type LiveServerMessage,
  type LiveSubscribeMessage,
} from './api/live';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
const HEARTBEAT_TIMEOUT_MS = LIVE_HEARTBEAT_INTERVAL_MS + 10_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5_000;

/** The part of the WebSocket API that browsers, React Native and `ws` share. */
interface LiveSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data?: unknown }) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code?: number }) => void,
  ): void;
}

export interface LiveHandlers {
  /** Nothing is replayed, so refetch on every `subscribed` message. */
  onMessage(message: LiveServerMessage): void;
  /** The socket closed or missed its heartbeat; a reconnect is scheduled. */
  onDisconnect?(): void;
  /** The server refused the subscription; there is no reconnect. */
  onRefused?(reason: 'unauthorized' | 'forbidden'): void;
}

interface LiveConnectionOptions extends LiveHandlers {
  /** The API's http(s) address, with no trailing slash. */
  apiUrl: string;
  subscription: Omit<LiveSubscribeMessage, 'type'>;
  createSocket(url: string): LiveSocket;
}

export interface LiveConnection {
  /** Replaces the socket at once, as after a network change. */
  reconnect(): void;
  close(): void;
}

function parseMessage(data: unknown): LiveServerMessage | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** Keeps one subscription to the live channel open until `close` or a refusal. */
export function openLiveConnection(
  options: LiveConnectionOptions,
): LiveConnection {
  const url = options.apiUrl.replace(/^http/, 'ws') + LIVE_PATH;
  let currentSocket: LiveSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isClosed = false;

  function restartTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function releaseSocket() {
    const socket = currentSocket;
    currentSocket = null;
    clearTimeout(timer);
    socket?.close();
  }

  function close() {
    isClosed = true;
    releaseSocket();
  }

  function scheduleReconnect() {
    releaseSocket();
    // Jitter spreads the reconnects that follow a server restart.
    restartTimer(connect, retryDelayMs * (0.5 + Math.random() / 2));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    options.onDisconnect?.();
  }

  function handleClose(code: number | undefined) {
    if (code === LIVE_CLOSE_UNAUTHORIZED || code === LIVE_CLOSE_FORBIDDEN) {
      close();
      options.onRefused?.(
        code === LIVE_CLOSE_UNAUTHORIZED ? 'unauthorized' : 'forbidden',
      );
    } else {
      scheduleReconnect();
    }
  }

  function connect() {
    if (isClosed) {
      return;
    }
    releaseSocket();
    const socket = options.createSocket(url);
    currentSocket = socket;
    restartTimer(scheduleReconnect, SUBSCRIBE_TIMEOUT_MS);

    socket.addEventListener('open', () => {
      if (socket === currentSocket) {
        socket.send(
          JSON.stringify({ type: 'subscribe', ...options.subscription }),
        );
      } else {
        // React Native on Android ignores close() while a socket is connecting.
        socket.close();
      }
    });
    socket.addEventListener('message', event => {
      const message = parseMessage(event.data);
      if (socket === currentSocket && message) {
        retryDelayMs = MIN_RETRY_DELAY_MS;
        restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
        options.onMessage(message);
      }
    });
    socket.addEventListener('error', () => {
      if (socket === currentSocket) {
        scheduleReconnect();
      }
    });
    socket.addEventListener('close', event => {
      if (socket === currentSocket) {
        handleClose(event.code);
      }
    });
  }

  connect();
  return { reconnect: connect, close };
}
