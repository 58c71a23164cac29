import type { ErrorBody } from '@neeljyot/domain/contracts/errors';
import type { Payment } from '@neeljyot/domain/contracts/payments';
import type { Contract } from '@neeljyot/domain/contracts/route';

import { answersWith } from './answers';
import { payment, PAYMENT_STATES } from './fixtures';

export const REFUSALS = {
  401: { code: 'unauthorized', message: 'Please sign in again.' },
  429: { code: 'too_many_requests', message: 'Too many look-ups. Please try again in an hour.' },
} satisfies Record<number, ErrorBody>;

export interface Received {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array;
}

const isFor = (contract: Contract, { method, path }: Received) =>
  contract.method === method &&
  new RegExp(`^${contract.path.replace(/:\w+/g, '[^/]+')}$`).test(path);

/** The API with fixed answers. It stores nothing and holds no rule: its switches decide. */
export class MemoryServer {
  /** One of `PAYMENT_STATES`, or any other change to the one payment. */
  payment: Partial<Payment> = PAYMENT_STATES.initiated;
  /** While it is set, this is what every request gets. */
  fault: keyof typeof REFUSALS | 'no answer' | null = null;

  readonly received: Received[] = [];

  requestsTo(contract: Contract): Received[] {
    return this.received.filter((request) => isFor(contract, request));
  }

  answer(request: Received): { status: number; body: string | Uint8Array } | null {
    this.received.push(request);
    if (this.fault === 'no answer') return null;
    if (this.fault) return { status: this.fault, body: JSON.stringify(REFUSALS[this.fault]) };
    if (request.path === '/health') return { status: 200, body: '{}' };

    const answers = answersWith({ ...payment, ...this.payment });
    const found = answers.find(({ contract }) => isFor(contract, request));
    if (!found) throw new Error(`There is no answer for ${request.method} ${request.path}`);
    return { status: 200, body: found.body() };
  }
}
