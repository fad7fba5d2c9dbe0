import type { WebSocket } from '@fastify/websocket';
import * as z from 'zod';
import { idSchema } from '../../core/api/common';
import {
  LIVE_CLOSE_FORBIDDEN,
  LIVE_CLOSE_UNAUTHORIZED,
  LIVE_HEARTBEAT_INTERVAL_MS,
  type LiveServerMessage,
  type LiveSubscribeMessage,
} from '../../core/api/live';
import { MINUTE_MS } from '../../core/time';
import type { ServerContext } from '../context';
import { findStaffRole } from '../staff/staffRoles';
import type { Subscriber, SubscriberIndex } from './subscriberIndex';

const SUBSCRIBE_TIMEOUT_MS = 10_000;
/** An expiring session publishes no event, so access is also checked on a timer. */
const REAUTHORIZE_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_BUFFERED_BYTES = 1024 * 1024;
// Close codes of RFC 6455 and the IANA registry.
const CLOSE_POLICY_VIOLATION = 1008;
const CLOSE_TRY_AGAIN_LATER = 1013;

const subscribeMessageSchema: z.ZodType<LiveSubscribeMessage> = z.object({
  type: z.literal('subscribe'),
  token: z.string(),
  restaurantId: idSchema.optional(),
});

function parseSubscribeMessage(text: string): LiveSubscribeMessage | null {
  try {
    return subscribeMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function sendMessage(socket: WebSocket, message: LiveServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(JSON.stringify(message));
  }
}

/** Returns the user's id, or closes `socket` and returns null. */
async function authorizeSocket(
  { db, logger, findSessionUser }: ServerContext,
  socket: WebSocket,
  { token, restaurantId }: LiveSubscribeMessage,
): Promise<string | null> {
  try {
    const user = await findSessionUser(token);
    if (!user) {
      socket.close(LIVE_CLOSE_UNAUTHORIZED, 'The session is not valid');
    } else if (
      restaurantId &&
      !(await findStaffRole(db, user.id, restaurantId))
    ) {
      socket.close(LIVE_CLOSE_FORBIDDEN, 'No role at this restaurant');
    } else {
      return user.id;
    }
  } catch (error) {
    logger.warn({ err: error }, 'WebSocket authorization failed');
    socket.close(CLOSE_TRY_AGAIN_LATER);
  }
  return null;
}

/** Browsers cannot see pings, so clients get a message too. A missing pong ends the connection. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  const timer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, LIVE_HEARTBEAT_INTERVAL_MS);
  socket.once('close', () => clearInterval(timer));
}

async function subscribeSocket(
  context: ServerContext,
  index: SubscriberIndex,
  socket: WebSocket,
  request: LiveSubscribeMessage,
): Promise<void> {
  const revocationCount = index.getRevocationCount();
  let authorization = authorizeSocket(context, socket, request);
  const userId = await authorization;
  if (!userId || socket.readyState !== socket.OPEN) {
    return;
  }

  const subscriber: Subscriber = {
    userId,
    restaurantId: request.restaurantId,
    // Waiting for a check in flight keeps a later event from overtaking a revocation.
    sendMessage: message =>
      authorization.then(() => sendMessage(socket, message)),
    async reauthorize() {
      authorization = authorizeSocket(context, socket, request);
      await authorization;
    },
    disconnect: () => socket.close(CLOSE_TRY_AGAIN_LATER),
  };
  if (!index.addSubscriber(subscriber)) {
    subscriber.disconnect();
    return;
  }
  const timer = setInterval(subscriber.reauthorize, REAUTHORIZE_INTERVAL_MS);
  socket.once('close', () => {
    clearInterval(timer);
    index.removeSubscriber(subscriber);
  });
  startHeartbeat(socket);

  // A revocation that arrived during the first check could not find this subscriber.
  if (index.getRevocationCount() !== revocationCount) {
    await subscriber.reauthorize();
  }
  await subscriber.sendMessage({ type: 'subscribed' });
}

export function acceptLiveConnection(
  context: ServerContext,
  index: SubscriberIndex,
  socket: WebSocket,
): void {
  const refuseSocket = () =>
    socket.close(CLOSE_POLICY_VIOLATION, 'Expected a subscribe message');
  const timer = setTimeout(refuseSocket, SUBSCRIBE_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timer));
  socket.once('message', data => {
    clearTimeout(timer);
    const request = parseSubscribeMessage(data.toString());
    if (request) {
      void subscribeSocket(context, index, socket, request);
    } else {
      refuseSocket();
    }
  });
}
