import { once } from 'node:events';
import { WebSocket } from 'ws';
import { LIVE_PATH } from '../../core/api/live';
import { waitUntil } from './waitUntil';

/** Subscribes to /live, and resolves once the server has confirmed or closed the connection. */
export async function connectLiveClient(
  serverUrl: string,
  token: string,
  restaurantId?: string,
) {
  const socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
  const messages: any[] = [];
  let closeCode: number | undefined;
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  socket.on('close', code => (closeCode = code));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'subscribe', token, restaurantId }));
  await waitUntil(() => messages.length > 0 || closeCode);

  return {
    socket,
    messages,
    /** Returns the close code. */
    waitForClose: () => waitUntil(() => closeCode),
    /** Returns the Order. */
    waitForOrderStatus: (orderId: string, status: string) =>
      waitUntil(() =>
        messages
          .map(message => message.order)
          .find(order => order?.id === orderId && order.status === status),
      ),
  };
}
