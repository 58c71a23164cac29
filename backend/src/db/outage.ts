import pg from 'pg';

// SQLSTATEs: a lost connection, no resources, a shutdown or time limit, a transaction left idle,
// and a primary that has become a read-only standby.
const OUTAGE_STATE = /^(08(?!P01)|53|57|25P03|25006)/;
const NETWORK_CALLS = ['connect', 'read', 'write', 'getaddrinfo'];
// pg gives its own errors no code.
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout (exceeded|expired)|Query read timeout|Client .* not queryable)/;

/** The database was down, cut off or too slow. The same query may well work in a moment. */
export function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_STATE.test(error.code ?? '');
  if (error instanceof AggregateError) return error.errors.some(isOutage);
  if (!(error instanceof Error)) return false;
  if ('syscall' in error) return NETWORK_CALLS.includes(String(error.syscall));
  return DRIVER_MESSAGE.test(error.message) || isOutage(error.cause);
}
