import { SECOND } from '@neeljyot/domain/dates';

import type { SmsGateway } from '../ports/messaging';

interface KannelSettings {
  /** The `sendsms` address, with its username and password. */
  url: string;
  entityId?: string;
  templateIds: Record<string, string>;
}

export function kannelSms({ url, entityId, templateIds }: KannelSettings): SmsGateway {
  return {
    async send({ to, template, text }) {
      const request = new URL(url);
      request.searchParams.set('to', `+91${to}`);
      request.searchParams.set('text', text);
      // Without these two Kannel garbles Gujarati, Hindi and ₹, and still answers 202.
      request.searchParams.set('coding', '2');
      request.searchParams.set('charset', 'UTF-8');
      if (entityId) {
        const ids = { entity_id: entityId, template_id: templateIds[template] ?? '' };
        request.searchParams.set('meta-data', `?smpp?${new URLSearchParams(ids).toString()}`);
      }
      const signal = AbortSignal.timeout(7 * SECOND);
      // A redirect could lead out of TLS.
      const response = await fetch(request, { signal, redirect: 'error' });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
