/** On every API response: the server's clock in epoch milliseconds. Clients correct their own clock by it. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
