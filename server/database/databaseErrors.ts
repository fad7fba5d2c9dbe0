import { DatabaseError } from 'pg';

// SQLSTATE class 08, too_many_connections, and the shutdown and start-up states.
const UNAVAILABLE_SQLSTATE = /^(08|53300|57P0[123])/;
const SOCKET_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own connection errors a message and no code.
const DRIVER_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

export function isDatabaseUnavailableError(error: {
  code?: string;
  message: string;
}): boolean {
  const code = error.code ?? '';
  return error instanceof DatabaseError
    ? UNAVAILABLE_SQLSTATE.test(code)
    : SOCKET_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(error.message);
}

/** SQLSTATE class 22: PostgreSQL refused a value, such as text with a NUL. The message may quote that value. */
export function isDataException(error: unknown): boolean {
  return error instanceof DatabaseError && /^22/.test(error.code ?? '');
}

/** SQLSTATE classes 22, 23 and 40: a value, a constraint or a deadlock rolled the statement back, and one row may be the cause. */
export function isRowSpecificError(error: unknown): boolean {
  return error instanceof DatabaseError && /^(22|23|40)/.test(error.code ?? '');
}
