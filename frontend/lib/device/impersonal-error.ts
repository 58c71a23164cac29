import { ApiError } from '@/lib/api/errors';

/** A key that could not be read may be a customer number or an e-mail address. */
const IDENTIFYING_WORD = /\S*[\d@]\S*/g;
const LONGEST_MESSAGE = 200;

function describe(error: Error): string {
  if (error instanceof ApiError) return `ApiError ${error.status} ${error.body.code}`;
  if (error instanceof TypeError || error instanceof ReferenceError) {
    const message = error.message.slice(0, LONGEST_MESSAGE);
    return `${error.name}: ${message.replace(IDENTIFYING_WORD, '…')}`;
  }
  return 'code' in error ? `${error.name} ${String(error.code)}` : error.name;
}

/**
 * An error's kind and stack. Only the engine's own messages are kept, since they speak of code:
 * any other may quote the server, a file's path or what the user typed.
 */
export function withoutPersonalData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown ${typeof thrown}`);
  const error = new Error(describe(thrown));
  const frames = thrown.stack?.replace(thrown.message, '').match(/^ +at .*/gm) ?? [];
  error.stack = [error.message, ...frames].join('\n');
  return error;
}
