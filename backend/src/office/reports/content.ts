import { ARTICLE_KINDS } from '@neeljyot/domain/contracts/content';

import { everyArticle } from '../../services/content/articles';
import { everyContact } from '../../services/content/emergency';
import { ARTICLE_NAMES } from '../../services/imports/articles';
import { report } from '../report';

export const emergencyReport = report({
  name: 'emergency',
  about: 'emergency numbers, withdrawn ones too',
  columns: [
    'id',
    'language',
    'areaCode',
    'areaName',
    'label',
    'phone',
    'lat',
    'lng',
    'withdrawnAt',
  ],
  rows: everyContact,
});

export const articleReports = ARTICLE_KINDS.map((kind) =>
  report({
    name: kind,
    about: `${ARTICLE_NAMES[kind]}, with those withdrawn or still to come`,
    columns: ['id', 'language', 'publishedAt', 'withdrawnAt', 'title', 'body'],
    rows: (ctx) => everyArticle(ctx, kind),
  }),
);
