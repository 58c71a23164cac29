import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { describeFieldError } from '@neeljyot/domain/field-errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { isOutage, unavailable } from '../../services/health';
import { notFound, Refusal } from '../../services/refusal';
import { requestLanguage } from './headers';

function invalidInput({ instancePath, message }: { instancePath: string; message?: string }) {
  const text = {
    en: describeFieldError(message, 'en'),
    gu: describeFieldError(message, 'gu'),
    hi: describeFieldError(message, 'hi'),
  };
  return new Refusal(400, 'invalid_input', text, { field: instancePath.slice(1) || undefined });
}

const tooLarge = () =>
  new Refusal(413, 'too_large', {
    en: 'That is too large to send.',
    gu: 'આ મોકલવા માટે બહુ મોટું છે.',
    hi: 'यह भेजने के लिए बहुत बड़ा है।',
  });

const unreadable = (status: number) =>
  new Refusal(status, 'unreadable_request', {
    en: 'We could not read that request.',
    gu: 'અમે આ વિનંતી વાંચી શક્યા નથી.',
    hi: 'हम यह अनुरोध पढ़ नहीं सके।',
  });

const ourFault = () =>
  new Refusal(500, 'server_error', {
    en: 'Something went wrong on our side. Please try again.',
    gu: 'અમારી બાજુ કંઈક ખોટું થયું. કૃપા કરીને ફરી પ્રયાસ કરો.',
    hi: 'हमारी ओर से कुछ गड़बड़ हुई। कृपया फिर कोशिश करें।',
  });

function toRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation?.[0]) return invalidInput(error.validation[0]);
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode && error.statusCode < 500) return unreadable(error.statusCode);
  if (isOutage(error)) {
    request.log.warn({ err: error, req: request }, 'The database did not answer');
    return unavailable();
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  return ourFault();
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, text, details } = toRefusal(error, request);
  if (details.retryAfter) void reply.header('retry-after', details.retryAfter);
  void reply
    .status(status)
    .type('application/json')
    .send({ code, message: text[requestLanguage(request)], ...details });
}

const PARSER_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** For what Node could not read as HTTP. There is no request yet, and so no language. */
export function answerUnparsed(error: { code: string }, socket: Socket): void {
  const { status, code, message } = unreadable(PARSER_STATUSES[error.code] ?? 400);
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}

/** Every failure leaves as `{code, message}`, in the caller's language. */
export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => {
    answerError(notFound(), request, reply);
  });
}
