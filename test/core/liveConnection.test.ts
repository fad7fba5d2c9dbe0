import {
  LIVE_CLOSE_UNAUTHORIZED,
  LIVE_HEARTBEAT_INTERVAL_MS,
} from '../../core/api/live';
import { openLiveConnection } from '../../core/liveConnection';

const HEARTBEAT = { data: '{"type":"heartbeat"}' };

function openTestConnection() {
  const sockets = [];
  const handlers = {
    onMessage: jest.fn(),
    onDisconnect: jest.fn(),
    onRefused: jest.fn(),
  };
  const connection = openLiveConnection({
    ...handlers,
    apiUrl: 'https://api.preboard.test',
    subscription: { token: 'secret' },
    createSocket(url) {
      const listeners = {};
      const socket = {
        url,
        send: jest.fn(),
        close: jest.fn(),
        addEventListener: (type, listener) => (listeners[type] = listener),
        emit: (type, event) => listeners[type](event),
      };
      sockets.push(socket);
      return socket;
    },
  });
  return { connection, sockets, ...handlers };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', () => {
  const [socket] = openTestConnection().sockets;
  socket.emit('open');
  expect(socket.url).toBe('wss://api.preboard.test/live');
  expect(socket.send).toHaveBeenCalledWith(
    '{"type":"subscribe","token":"secret"}',
  );
});

test('reconnects once when a socket reports both an error and a close', () => {
  const { sockets, onDisconnect } = openTestConnection();
  sockets[0].emit('error');
  sockets[0].emit('close', { code: 1006 });
  jest.advanceTimersByTime(5_000);
  expect(sockets).toHaveLength(2);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('keeps a socket that receives heartbeats', () => {
  const { sockets } = openTestConnection();
  for (let count = 0; count < 5; count++) {
    sockets[0].emit('message', HEARTBEAT);
    jest.advanceTimersByTime(LIVE_HEARTBEAT_INTERVAL_MS);
  }
  expect(sockets).toHaveLength(1);
});

test('replaces a socket that misses its heartbeat', () => {
  const { sockets } = openTestConnection();
  sockets[0].emit('message', HEARTBEAT);
  jest.advanceTimersByTime(2 * LIVE_HEARTBEAT_INTERVAL_MS);
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('does not reconnect after a refusal', () => {
  const { sockets, onRefused } = openTestConnection();
  sockets[0].emit('close', { code: LIVE_CLOSE_UNAUTHORIZED });
  jest.advanceTimersByTime(60_000);
  expect(onRefused).toHaveBeenCalledWith('unauthorized');
  expect(sockets).toHaveLength(1);
});

test('delivers no message after close', () => {
  const { connection, sockets, onMessage } = openTestConnection();
  connection.close();
  sockets[0].emit('message', HEARTBEAT);
  expect(onMessage).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

test('ignores a message that is not JSON', () => {
  const { sockets, onMessage } = openTestConnection();
  sockets[0].emit('message', { data: '<html>' });
  expect(onMessage).not.toHaveBeenCalled();
});
