/** The system's codes for a failed connection, and PostgreSQL's for going down or being full. */
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08|53|57)/;
/** The driver's own errors have no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client .* not queryable)/;

/** True when the database could not be asked, as opposed to refusing what it was asked. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if ('code' in error && OUTAGE_CODE.test(String(error.code))) return true;
  return OUTAGE_MESSAGE.test(error.message) || isDatabaseOutage(error.cause);
}
