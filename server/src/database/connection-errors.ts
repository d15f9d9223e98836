/** SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout), and Node's socket errors. */
const ERROR_CODE_PATTERN = /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;

/** The errors that `pg` creates itself have no code. */
const ERROR_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && ERROR_CODE_PATTERN.test(String(error.code))) return true;
  return ERROR_MESSAGE_PATTERN.test(error.message) || isConnectionError(error.cause);
}
