import {
  ARTICLE_KINDS,
  ARTICLE_LISTS,
  listEmergencyContacts,
  listRates,
} from '@neeljyot/domain/contracts/content';

import { today } from '../context';
import { publishedArticles } from '../services/content/articles';
import { publishedContacts } from '../services/content/emergency';
import { publishedRates } from '../services/content/rates';
import { feedSender } from './support/feed';
import type { Router } from './support/mount';

export const contentRouter: Router = ({ route, ctx }) => {
  const sendRates = feedSender(ctx, 'rates', listRates);
  route(listRates, ({ reply, language }) => {
    const day = today(ctx);
    return sendRates(reply, () => publishedRates(ctx, day, language), `${language} ${day}`);
  });

  for (const kind of ARTICLE_KINDS) {
    const sendArticles = feedSender(ctx, kind, ARTICLE_LISTS[kind]);
    route(ARTICLE_LISTS[kind], ({ reply, language, query: { lang = language } }) => {
      const day = today(ctx);
      const read = () => publishedArticles(ctx, kind, { day, lang });
      return sendArticles(reply, read, `${lang} ${day}`);
    });
  }

  const sendContacts = feedSender(ctx, 'emergency', listEmergencyContacts);
  route(listEmergencyContacts, ({ reply, language, query: { lang = language, areaCode = '' } }) =>
    sendContacts(reply, () => publishedContacts(ctx, { areaCode, lang }), `${lang} ${areaCode}`),
  );
};
