import pino, { type DestinationStream, type Logger } from 'pino';
import { isDataException } from './database/databaseErrors';

const EMAIL_ADDRESS = /[\w.%+'-]{1,64}@[\w.-]{1,255}/g;
const MAX_MESSAGE_LENGTH = 2_000;
const SENSITIVE_KEYS = [
  'authorization',
  'email',
  'note',
  'token',
  'vaultToken',
];

interface SerializedError {
  type?: string;
  message: string;
  code?: unknown;
  constraint?: unknown;
  stack?: string;
  cause?: SerializedError;
}

/** Copies listed properties only: a pg error's `detail` holds the failing row, and an HTTP error holds its request. */
function serializeError(thrownValue: unknown): SerializedError {
  const { name, message, code, constraint, stack, cause } = Object(thrownValue);
  return {
    type: name,
    message: isDataException(thrownValue)
      ? 'Data exception; the message is omitted because it quotes a value'
      : String(message ?? thrownValue)
          .slice(0, MAX_MESSAGE_LENGTH)
          .replace(EMAIL_ADDRESS, '[Redacted]'),
    code,
    constraint,
    // The frames only, since a stack starts with the unredacted message.
    stack: stack?.match(/^ +at .*$/gm)?.join('\n'),
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Writes JSON lines to `destination`, which defaults to stdout. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    {
      level,
      serializers: { err: serializeError },
      redact: SENSITIVE_KEYS.flatMap(key => [key, `*.${key}`]),
    },
    destination,
  );
}
