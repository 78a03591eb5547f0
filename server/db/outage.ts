// Connection exceptions, too many connections, a shutdown, and the socket's own errors.
const LOST =
  /^(08...|53300|57P0.|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
const LOST_WITHOUT_CODE =
  /^(Connection terminated|timeout exceeded when trying|Client has encountered|Client was closed)/;

/** Whether an error means that the database is out of reach, rather than that a query is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ("code" in error && LOST.test(String(error.code))) return true;
  return LOST_WITHOUT_CODE.test(error.message) || isOutage(error.cause);
}
