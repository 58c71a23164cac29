import type { User } from '@neeljyot/domain/contracts/auth';
import type { Access } from '@neeljyot/domain/contracts/route';
import type { Role } from '@neeljyot/domain/vocabulary';
import type { FastifyRequest } from 'fastify';

import type { Context } from '../../context';
import { checkRole } from '../../services/accounts/access';
import { identify } from '../../services/auth/sessions';
import { bearerToken } from './headers';

/** What a handler knows of its caller, by the access that its contract declares. */
export interface Caller {
  public: unknown;
  anyone: { user: User | null };
  user: { user: User };
  member: { user: User; role: Role };
  owner: { user: User; role: Role };
}

// Validation has stripped unknown keys, but only from the parts that have a schema.
function customerNoOf(request: FastifyRequest): string {
  const { params, querystring, body } = request.routeOptions.schema ?? {};
  const parts = [params && request.params, querystring && request.query, body && request.body];
  for (const part of parts as ({ customerNo?: string } | undefined)[]) {
    if (part?.customerNo) return part.customerNo;
  }
  throw new Error('A route that is guarded by role must take a customerNo');
}

export async function admit(ctx: Context, access: Access, request: FastifyRequest) {
  if (access === 'public') return {};
  if (access === 'anyone' && !request.headers.authorization) return { user: null };
  if (access === 'anyone' || access === 'user' || request.validationError) {
    return identify(ctx, bearerToken(request));
  }
  const { user, role } = await identify(ctx, bearerToken(request), customerNoOf(request));
  return { user, role: checkRole(role, access) };
}
