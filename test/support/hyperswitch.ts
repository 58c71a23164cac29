import { createHmac, randomUUID } from 'node:crypto';

import { fastify } from 'fastify';

const apiKey = 'snd_test_key';
const webhookSecret = 'test_response_hash_key';

const thirtyCharacters = { type: 'string', pattern: '^[\\w-]{30}$' };

const paymentOrder = {
  type: 'object',
  required: ['amount', 'currency'],
  properties: {
    payment_id: thirtyCharacters,
    amount: { type: 'integer', minimum: 0 },
    currency: { enum: ['INR', 'USD'] },
    return_url: { type: 'string', format: 'uri', maxLength: 2048 },
    session_expiry: { type: 'integer', minimum: 0 },
  },
};

const refundOrder = {
  type: 'object',
  required: ['payment_id'],
  properties: { refund_id: thirtyCharacters, amount: { type: 'integer', minimum: 100 } },
};

const refuse = (reply, status: number, code: string) =>
  reply.status(status).send({ error: { type: 'invalid_request', message: 'Refused', code } });

/**
 * The part of Hyperswitch v1 that the adapter uses, written from its OpenAPI file and source.
 * A test plays the bank by editing `payments` and `refunds`. As in Hyperswitch, such a change
 * shows only to a request with `force_sync`.
 */
export async function startHyperswitch() {
  const payments = new Map();
  const refunds = new Map();
  const lastSynced = new Map();
  const app = fastify({ forceCloseConnections: true });

  function store(records, id: string, record) {
    records.set(id, record);
    lastSynced.set(id, { ...record });
    return record;
  }
  const retrieveFrom = (records) => async (request, reply) => {
    const { id } = request.params;
    if (!records.has(id)) return refuse(reply, 404, 'HE_02');
    if (request.query.force_sync === 'true') store(records, id, records.get(id));
    return lastSynced.get(id);
  };

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers['api-key'] !== apiKey) return refuse(reply, 401, 'IR_01');
    if (server.health === 'down') return reply.status(503).send('<h1>No upstream</h1>');
    if (server.health === 'slow') reply.hijack();
  });

  app.post('/payments', { schema: { body: paymentOrder } }, async ({ body }, reply) => {
    const id = body.payment_id;
    if (payments.has(id)) return refuse(reply, 400, 'HE_01');
    const link = `${server.url}/payment_link/merchant_1/${id}?locale=en`;
    return store(payments, id, {
      ...body,
      status: 'requires_payment_method',
      amount_received: null,
      payment_link: body.payment_link ? { link, payment_link_id: `plink_${id}` } : null,
    });
  });
  app.get('/payments/:id', retrieveFrom(payments));

  app.post('/refunds', { schema: { body: refundOrder } }, async ({ body }, reply) => {
    const payment = payments.get(body.payment_id);
    if (!payment) return refuse(reply, 404, 'HE_02');
    if (payment.status !== 'succeeded') return refuse(reply, 400, 'IR_14');
    const { amount = payment.amount, refund_id } = body;
    if (amount + (payment.refunded ?? 0) > payment.amount) return refuse(reply, 400, 'IR_13');
    if (refunds.has(refund_id)) return refuse(reply, 400, 'HE_01');
    payment.refunded = (payment.refunded ?? 0) + amount;
    return store(refunds, refund_id, { ...body, amount, currency: 'INR', status: 'pending' });
  });
  app.get('/refunds/:id', retrieveFrom(refunds));

  const server = {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    apiKey,
    webhookSecret,
    health: 'up',
    payments,
    refunds,
    /** A signed notice about a payment, a refund or anything else, as `fetch` would send it. */
    notice(object, type = 'payment_details', event_type = 'payment_succeeded') {
      const event = { event_id: randomUUID(), event_type, content: { type, object } };
      const body = JSON.stringify(event, null, 1);
      const signature = createHmac('sha512', webhookSecret).update(body).digest('hex');
      const headers = { 'content-type': 'application/json', 'x-webhook-signature-512': signature };
      return { method: 'POST', headers, body };
    },
    stop: () => app.close(),
  };
  return server;
}
