import type { Context } from '../context';
import { statement } from '../db/statement';
import { Refusal } from './refusal';

const ping = statement<[]>('select 1');

export const unavailable = () =>
  new Refusal(503, 'unavailable', {
    en: 'We are very busy just now. Please try again in a moment.',
    gu: 'હમણાં ઘણો ધસારો છે. કૃપા કરીને થોડી વારમાં ફરી પ્રયાસ કરો.',
    hi: 'अभी बहुत भीड़ है। कृपया थोड़ी देर में फिर कोशिश करें।',
  });

export async function checkHealth(ctx: Context): Promise<void> {
  await ping(ctx).catch(() => Promise.reject(unavailable()));
}
