import {
  getPayment,
  listPayments,
  lookUpDues,
  startPayment,
} from '@neeljyot/domain/contracts/payments';

import { heedNotice } from '../services/payments/follow-up';
import { quickPayDues } from '../services/payments/quick-pay';
import { refreshPayment } from '../services/payments/settle';
import { beginPayment } from '../services/payments/start';
import { paymentHistory, viewPayment } from '../services/payments/view';
import { addressOf, header } from './support/headers';
import { DONE, type Router } from './support/mount';

export const paymentsRouter: Router = async ({ app, route, ctx }) => {
  route(lookUpDues, ({ params, request }) => {
    const asker = { deviceId: header(request, 'x-device-id'), address: addressOf(request) };
    return quickPayDues(ctx, params.customerNo, asker);
  });

  route(startPayment, ({ user, body, language, once, request }) => {
    const caller = {
      userId: user?.id ?? null,
      deviceId: header(request, 'x-device-id'),
      address: addressOf(request),
      language,
    };
    return beginPayment(ctx, body, caller, once);
  });

  route(getPayment, async ({ user, params: { id } }) => {
    const view = () => viewPayment(ctx, id, user?.id ?? null);
    const stored = await view();
    if (stored.status === 'success') return stored;
    const answered = await refreshPayment(ctx, id);
    return { ...(await view()), providerSilent: !answered };
  });

  route(listPayments, ({ params, query, role }) =>
    paymentHistory(ctx, { ...params, ...query, role }),
  );

  // The signature covers the exact bytes, so this route has a scope in which JSON is not parsed.
  await app.register((scope, _options, ready) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    const schema = { summary: 'The payment provider’s signed notice' };
    // Every notice comes from the provider's few addresses.
    const options = { schema, config: { rateLimit: false as const } };
    scope.post<{ Body: Buffer | undefined }>('/payments/webhook', options, async (request) => {
      await heedNotice(ctx, request.body ?? Buffer.alloc(0), request.headers);
      return DONE;
    });
    ready();
  });
};
