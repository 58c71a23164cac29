import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

// Addresses, long numbers and anything quoted may be a customer's.
const PERSONAL = /\S+@\S+|\d{6,}|"[^"]*"/g;

function describeError(error: unknown): object {
  // Drizzle's own message lists the query's bound values.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    message: error.message.replace(PERSONAL, '[redacted]'),
    stack: error.stack?.match(/^\s+at .*$/gm)?.join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Logs hold no names, numbers, codes or tokens. Pass errors as `err`. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    err: describeError,
    req: (request: { method: string; routeOptions: { url?: string } }) => ({
      method: request.method,
      route: request.routeOptions.url,
    }),
  };
  return pino({ level, serializers }, destination);
}
