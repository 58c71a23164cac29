import { errorBody } from '@neeljyot/domain/contracts/errors';
import type { Contract, RequestOf, ResponseOf } from '@neeljyot/domain/contracts/route';
import type { Language } from '@neeljyot/domain/language';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';

import type { ServerContext } from '../../context';
import { createOnce, type Create } from '../../services/idempotency';
import { admit, type Caller } from './guard';
import { header, requestLanguage } from './headers';

type Call<C extends Contract> = RequestOf<C> &
  Caller[C['access']] & {
    /** From `?lang=` where the contract has it, else from Accept-Language. */
    language: Language;
    /** Runs a create in a transaction, honouring the request's Idempotency-Key. */
    once: (create: Create) => Promise<string>;
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** A handler returns what its contract promises, or the reply once it has sent a file. */
type Answer<C extends Contract> = ResponseOf<C> | FastifyReply;

export type Router = (tools: {
  route: ReturnType<typeof mounter>;
  ctx: ServerContext;
  app: FastifyInstance;
}) => void | Promise<void>;

export const DONE = { ok: true } as const;

function schemaOf({ summary, access, params, query, body, response }: Contract): FastifySchema {
  const session = { session: [] };
  return {
    summary,
    security: access === 'public' ? [] : access === 'anyone' ? [{}, session] : [session],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { ...(response && { 200: response }), '4xx': errorBody },
  };
}

/** Mounts contracts, so that no route can be added without its validation and its guard. */
export function mounter(app: FastifyInstance, ctx: ServerContext) {
  return <C extends Contract>(
    contract: C,
    handle: (call: Call<C>) => Answer<C> | Promise<Answer<C>>,
  ) => {
    app.route({
      method: contract.method,
      url: contract.path,
      schema: schemaOf(contract),
      // A bad session is reported before bad input.
      attachValidation: true,
      async handler(request, reply) {
        const caller = await admit(ctx, contract.access, request);
        if (request.validationError) throw request.validationError;

        const { params, body } = request;
        const query = contract.query ? (request.query as { lang?: Language }) : undefined;
        const language = query?.lang ?? requestLanguage(request);
        const once = (create: Create) => {
          const deviceId = header(request, 'x-device-id');
          const intent = {
            key: header(request, 'idempotency-key'),
            caller: caller.user?.id ?? (deviceId ? `device/${deviceId}` : null),
            route: contract.path,
            input: [params, body],
          };
          return createOnce(ctx, intent, create);
        };
        const call = { params, query, body, language, once, request, reply, ...caller };
        return handle(call as unknown as Call<C>);
      },
    });
  };
}
