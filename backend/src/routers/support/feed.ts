import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';
import type * as z from 'zod';

import type { Context } from '../../context';
import { feedVersion, type Feed } from '../../services/feeds';
import { header } from './headers';

const MOST_VARIANTS_KEPT = 200;

async function pack(content: unknown) {
  const plain = Buffer.from(JSON.stringify(content));
  // From the content, so that every server gives the same tag and a repeated import keeps it.
  const tag = `"${hash('sha1', plain, 'base64url')}"`;
  return { tag, plain, zipped: await promisify(gzip)(plain) };
}

function send(reply: FastifyReply, { tag, plain, zipped }: Awaited<ReturnType<typeof pack>>) {
  const { request } = reply;
  void reply.headers({
    etag: `W/${tag}`,
    'cache-control': 'public, no-cache',
    vary: [reply.getHeader('vary') ?? [], 'Accept-Encoding', 'Accept-Language'].flat().join(', '),
  });
  if (header(request, 'if-none-match')?.includes(tag)) return reply.code(304).send();

  void reply.type('application/json; charset=utf-8');
  const takesGzip = negotiate(header(request, 'accept-encoding') ?? '', ['gzip']);
  return takesGzip ? reply.header('content-encoding', 'gzip').send(zipped) : reply.send(plain);
}

/**
 * Answers for one feed. A request costs one look at the feed's version: `read` runs once for each
 * version and `variant`, which must name all else that the answer depends on, such as its language.
 */
export function feedSender<Schema extends z.ZodType>(
  ctx: Context,
  feed: Feed,
  { response }: { response: Schema },
) {
  const kept = new Map<string, { version: string; body: ReturnType<typeof pack> }>();

  return async (reply: FastifyReply, read: () => Promise<z.output<Schema>>, variant = '') => {
    // The version is read before the content, so what is kept is never older than its label.
    const version = await feedVersion(ctx, feed);
    let copy = kept.get(variant);
    if (copy?.version !== version) {
      if (kept.size >= MOST_VARIANTS_KEPT) kept.clear();
      copy = { version, body: read().then((content) => pack(response.encode(content))) };
      kept.set(variant, copy);
      copy.body.catch(() => kept.delete(variant));
    }
    return send(reply, await copy.body);
  };
}
