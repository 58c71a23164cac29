import { hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';

import { byId, language } from '@neeljyot/domain/contracts/fields';
import { LANGUAGES } from '@neeljyot/domain/language';
import type * as z from 'zod';

import type { Router } from './support/mount';
import { policyAllowing } from './support/security';

// Where the provider's page sends the payer. Arriving here proves nothing, so the page claims no
// result and reads no data: it only leads back to the app, which asks.

const WORDS = {
  name: { en: 'Neeljyot', gu: 'નીલજ્યોત', hi: 'नीलज्योत' },
  heading: {
    en: 'See your result in the app',
    gu: 'પરિણામ ઍપમાં જુઓ',
    hi: 'नतीजा ऐप में देखें',
  },
  body: {
    en: 'If money left your bank account, it will be credited, even if you close this page.',
    gu: 'જો તમારા બેંક ખાતામાંથી પૈસા કપાયા હશે, તો આ પેજ બંધ કરશો તો પણ તે જમા થશે.',
    hi: 'अगर आपके बैंक खाते से पैसे कटे हैं, तो यह पेज बंद करने पर भी वे जमा हो जाएँगे।',
  },
  button: { en: 'Back to Neeljyot', gu: 'નીલજ્યોત પર પાછા જાઓ', hi: 'नीलज्योत पर वापस जाएँ' },
};

// The app's own faces, since a browser may have none for Gujarati or Hindi.
const FACES = {
  en: 'nunito-sans/500Medium/NunitoSans_500Medium.ttf',
  gu: 'noto-sans-gujarati/500Medium/NotoSansGujarati_500Medium.ttf',
  hi: 'noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf',
};

const FACE_RULES = LANGUAGES.map(
  (name) => `
  @font-face { font-family: ${name}; src: url(../../fonts/${name}.ttf); font-display: swap }
  main:lang(${name}) { font-family: ${name}, system-ui, sans-serif }`,
);

const STYLE = `${FACE_RULES.join('')}
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; background: #f6f7f9;
    color: #0f172a; font: 1.0625rem/1.6 system-ui, sans-serif; text-align: center }
  main { max-width: 20rem; margin: 16px; padding: 32px 24px; background: #fff;
    border: 1px solid #e2e8f0; border-radius: 12px }
  header { color: #086f91; font-size: 1.25rem; font-weight: 800 }
  h1 { margin: 16px 0 8px; font-size: 1.5rem; line-height: 1.5; text-wrap: balance }
  p { margin: 0 0 24px; color: #475569 }
  a { display: block; padding: 14px; border-radius: 10px; background: #0a7ea4; color: #fff;
    font-weight: 700; text-decoration: none }
  a:active { background: #064e66 }`;

const SCRIPT = `
  if (window.opener) window.close();
  else location.replace(document.querySelector('a').href);`;

const params = byId.extend({ language });
type Params = z.output<typeof params>;

const page = ({ id, language }: Params) => `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${WORDS.name[language]}</title>
<style>${STYLE}</style>
<main>
  <header>${WORDS.name[language]}</header>
  <h1>${WORDS.heading[language]}</h1>
  <p>${WORDS.body[language]}</p>
  <a href="neeljyot://payments/${id}">${WORDS.button[language]}</a>
</main>
<script>${SCRIPT}</script>
</html>`;

const only = (source: string) => `'sha256-${hash('sha256', source, 'base64')}'`;

const POLICY = policyAllowing(
  `script-src ${only(SCRIPT)}`,
  `style-src ${only(STYLE)}`,
  "font-src 'self'",
);

export const paymentReturnRouter: Router = ({ app }) => {
  const schema = { summary: 'A page that leads the payer back to the app', params };
  app.get<{ Params: Params }>('/payments/:id/return/:language', { schema }, (request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', POLICY)
      .send(page(request.params)),
  );

  for (const [name, face] of Object.entries(FACES)) {
    const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/${face}`);
    app.get(`/payments/fonts/${name}.ttf`, { schema: { hide: true } }, (_request, reply) =>
      reply
        .type('font/ttf')
        .header('cache-control', 'max-age=2592000')
        .send(createReadStream(file)),
    );
  }
};
