import { normalizeIP } from '@fastify/rate-limit';
import { pickLanguage, type Language } from '@neeljyot/domain/language';
import type { FastifyRequest } from 'fastify';

import { badSession } from '../../services/auth/words';

export function header(request: FastifyRequest, name: string): string | undefined {
  return request.headers[name]?.toString();
}

/** The address that limits count by. One IPv6 subscriber has a whole /64 to choose from. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

export function requestLanguage(request: FastifyRequest): Language {
  return pickLanguage(request.headers['accept-language']?.split(',') ?? []);
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw badSession();
  return token;
}
