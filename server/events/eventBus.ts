import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { Client, escapeIdentifier } from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/database';

const RECONNECT_DELAY_MS = 500;

/** Names a NOTIFY channel and carries its payload type. A payload's JSON must stay under 8,000 bytes. */
export interface EventChannel<Payload> {
  name: string;
  payloadType?: Payload;
}

/** Reaches every server's subscribers when `transaction` commits. */
export async function publishEvent<Payload>(
  transaction: Database,
  channel: EventChannel<Payload>,
  payload: Payload,
): Promise<void> {
  await sql`SELECT pg_notify(${channel.name}, ${JSON.stringify(
    payload,
  )})`.execute(transaction);
}

export type EventBus = ReturnType<typeof createEventBus>;

export function createEventBus(databaseUrl: string, logger: Logger) {
  const channelEmitter = new EventEmitter();
  const reconnectListeners: (() => void)[] = [];
  let client: Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;
  let isStopping = false;

  async function connect(): Promise<void> {
    client = new Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('error', error =>
      logger.warn({ err: error }, 'LISTEN connection lost'),
    );
    client.on('notification', ({ channel, payload = 'null' }) =>
      channelEmitter.emit(channel, JSON.parse(payload)),
    );
    client.once('end', scheduleReconnect);
    await client.connect();
    for (const channelName of channelEmitter.eventNames()) {
      await client.query(`LISTEN ${escapeIdentifier(String(channelName))}`);
    }
    isListening = true;
  }

  async function reconnect(): Promise<void> {
    try {
      await connect();
      reconnectListeners.forEach(listener => listener());
    } catch (error) {
      logger.warn({ err: error }, 'LISTEN reconnection failed');
      await client?.end();
      scheduleReconnect();
    }
  }

  function scheduleReconnect(): void {
    isListening = false;
    clearTimeout(reconnectTimer);
    if (!isStopping) {
      reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
    }
  }

  return {
    /** Call before `start`. */
    subscribe<Payload>(
      channel: EventChannel<Payload>,
      listener: (payload: Payload) => void,
    ): void {
      channelEmitter.on(channel.name, listener);
    },

    /** Events published while the connection was down are lost, so subscribers resynchronize here. */
    onReconnect(listener: () => void): void {
      reconnectListeners.push(listener);
    },

    isListening: () => isListening,
    start: connect,

    async stop(): Promise<void> {
      isStopping = true;
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
