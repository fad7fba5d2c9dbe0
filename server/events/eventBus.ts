import { EventEmitter } from 'node:events';
import { sql } from 'kysely';
import { Client, escapeIdentifier } from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../database/database';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 8_000;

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
  const json = JSON.stringify(payload);
  await sql`SELECT pg_notify(${channel.name}, ${json})`.execute(transaction);
}

export type EventBus = ReturnType<typeof createEventBus>;

export function createEventBus(databaseUrl: string, logger: Logger) {
  const channelEmitter = new EventEmitter();
  const reconnectListeners: (() => void)[] = [];
  let client: Client | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let probeTimer: ReturnType<typeof setInterval> | undefined;
  let isListening = false;
  let isStopping = false;

  async function connect(): Promise<void> {
    client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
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

  // A connection that only listens would never notice that its peer is gone.
  async function probeConnection(): Promise<void> {
    const probedClient = isListening ? client : undefined;
    await probedClient?.query('SELECT 1').catch(() => probedClient.end());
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

    async start(): Promise<void> {
      await connect();
      probeTimer = setInterval(probeConnection, PROBE_INTERVAL_MS);
    },

    async stop(): Promise<void> {
      isStopping = true;
      clearInterval(probeTimer);
      clearTimeout(reconnectTimer);
      await client?.end();
    },
  };
}
