import { createHmac, randomBytes } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type {
  PaymentGateway,
  PaymentOrder,
  ProviderPayment,
  RefundOrder,
  RefundStatus,
} from '@neeljyot/backend/ports/payment-gateway';
import { HOUR } from '@neeljyot/domain/dates';
import type { Pool } from 'pg';

export interface Charge extends PaymentOrder {
  state: ProviderPayment['state'];
  currency: string;
  /** When a charge that is processing succeeds by itself, in milliseconds since 1970. */
  succeedsAt?: number;
  refund?: { refundRef: string; status: RefundStatus };
}

/** Stands in for the payment provider. `payment-page.ts` is the page that it sends payers to. */
export class DevGateway implements PaymentGateway {
  readonly charges = new Map<string, Charge>();
  /** `down` fails every call at once, and `slow` answers none before its caller gives up. */
  health: 'up' | 'slow' | 'down' = 'up';
  /** What a new refund comes to. */
  refundOutcome: RefundStatus = 'refunded';

  private readonly secret = randomBytes(32);
  private pool?: Pool;

  /** `apiUrl` is sent the notices, and `pagesUrl` is where the payment page is mounted. */
  constructor(readonly addresses: { apiUrl: string; pagesUrl: string }) {}

  /** Keeps the charges in a table of its own, so that they outlive a restart. */
  async keepIn(pool: Pool): Promise<void> {
    await pool.query(
      'create table if not exists dev_charges (provider_ref text primary key, charge jsonb not null)',
    );
    const { rows } = await pool.query<{ charge: Charge }>('select charge from dev_charges');
    for (const { charge } of rows) await this.save(charge);
    this.pool = pool;
  }

  async create(order: PaymentOrder, signal: AbortSignal) {
    await this.answer(signal);
    if (!this.charges.has(order.providerRef)) {
      await this.save({ ...order, state: 'untouched', currency: 'INR' });
    }
    return { pageUrl: `${this.addresses.pagesUrl}/gateway/${order.providerRef}` };
  }

  async retrieve(providerRef: string, signal: AbortSignal) {
    await this.answer(signal);
    const charge = this.charges.get(providerRef);
    return charge ? { ...charge, providerStatus: charge.state } : null;
  }

  async refund({ providerRef, refundRef }: RefundOrder, signal: AbortSignal) {
    await this.answer(signal);
    const charge = this.charges.get(providerRef);
    if (charge?.state !== 'succeeded') throw new Error('There is nothing to refund');
    const { refund = { refundRef, status: this.refundOutcome } } = charge;
    await this.change(providerRef, { refund });
    return refund.status;
  }

  async retrieveRefund(refundRef: string, signal: AbortSignal) {
    await this.answer(signal);
    const charge = [...this.charges.values()].find(({ refund }) => refund?.refundRef === refundRef);
    return charge?.refund?.status ?? null;
  }

  verifyWebhook(body: Buffer, headers: IncomingHttpHeaders) {
    const providerRef = body.toString();
    return headers['x-signature'] === this.sign(providerRef) ? { providerRef } : null;
  }

  /** Changes what the provider knows, and tells nobody. */
  async change(providerRef: string, changes: Partial<Charge>): Promise<void> {
    const charge = this.charges.get(providerRef);
    if (!charge) throw new Error(`The gateway has no charge ${providerRef}`);
    await this.save({ ...charge, succeedsAt: undefined, ...changes });
  }

  /** Sends a signed notice. Returns the API's status, or null if it could not be reached. */
  async notify(providerRef: string, apiUrl = this.addresses.apiUrl): Promise<number | null> {
    const response = await fetch(`${apiUrl}/payments/webhook`, {
      method: 'POST',
      headers: { 'x-signature': this.sign(providerRef) },
      body: providerRef,
    }).catch(() => null);
    await response?.arrayBuffer();
    return response?.status ?? null;
  }

  private sign(text: string): string {
    return createHmac('sha256', this.secret).update(text).digest('hex');
  }

  private async answer(signal: AbortSignal): Promise<void> {
    if (this.health === 'down') throw new Error('The gateway is down');
    if (this.health === 'slow') await sleep(HOUR, null, { signal });
  }

  private async save(charge: Charge): Promise<void> {
    this.charges.set(charge.providerRef, charge);
    if (charge.succeedsAt) this.succeedLater(charge, charge.succeedsAt).catch(console.error);
    await this.pool?.query(
      'insert into dev_charges values ($1, $2) on conflict (provider_ref) do update set charge = $2',
      [charge.providerRef, charge],
    );
  }

  private async succeedLater({ providerRef }: Charge, succeedsAt: number): Promise<void> {
    await sleep(Math.max(0, succeedsAt - Date.now()), null, { ref: false });
    if (this.charges.get(providerRef)?.succeedsAt !== succeedsAt) return;
    await this.change(providerRef, { state: 'succeeded' });
    await this.notify(providerRef);
  }
}
