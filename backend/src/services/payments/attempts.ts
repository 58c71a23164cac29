import { gatheredRead } from '../../db/gather';
import type { PaymentRow } from '../../db/schema/payments';

/** An online payment, as far as starting and settling need to know it. */
export type Attempt = { providerRef: string } & Omit<
  PaymentRow,
  'providerRef' | 'receiptNo' | 'channel' | 'byUserId' | 'paidAt' | 'language' | 'askAt'
>;

export const ATTEMPT_COLUMNS = `
  id, reference, provider_ref as "providerRef", customer_no as "customerNo", bill_id as "billId",
  service_request_id as "serviceRequestId", amount, status, failure, created_at as "createdAt",
  payer_hash as "payerHash", page_url as "pageUrl", released_at as "releasedAt",
  refund, refund_started_at as "refundStartedAt"`;

const attemptsWhere = (condition: string, type: 'text' | 'uuid' = 'text') =>
  gatheredRead<[value: string], Attempt>(
    [type],
    `select ${ATTEMPT_COLUMNS} from payments where ${condition}`,
  );

export const attemptById = attemptsWhere('id = $1 and provider_ref is not null', 'uuid');

export const attemptByProviderRef = attemptsWhere('provider_ref = $1');

export const attemptByReference = attemptsWhere('reference = $1 and provider_ref is not null');

export const pendingAttempts = attemptsWhere(
  `customer_no = $1 and status = 'pending' order by created_at`,
);

/** Bounded, so that a heap of abandoned pages cannot turn one request into a flood of questions. */
export const openAttempts = attemptsWhere(`
  customer_no = $1 and status in ('initiated', 'pending') and provider_ref is not null
  order by status = 'pending' desc, created_at desc limit 10`);
