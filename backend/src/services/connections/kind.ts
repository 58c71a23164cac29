import { CONNECTION_COURSE } from '@neeljyot/domain/tracking';

import { today } from '../../context';
import { statement } from '../../db/statement';
import { queueMessage, type Recipient } from '../messages';
import { trackedKind } from '../tracking/kind';
import { statusMessage, surveyDayMessage } from './words';

const selectApplicant = statement<[id: string], Recipient>(
  'select mobile as "to", language from connection_requests where id = $1',
);

export const connectionKind = trackedKind({
  name: 'connection',
  prefix: 'NC',
  course: CONNECTION_COURSE,
  table: 'connection_requests',
  columns: { topic: 'segment' },
  async afterMove(tx, { id, reference, history, status: before }, { status, date }) {
    if (date !== null && date < today(tx)) return;
    const isNewDay = date !== null && date !== history.findLast((entry) => entry.date)?.date;
    if (status === before && !isNewDay) return;
    const [applicant] = await selectApplicant(tx, id);
    const wording = date ? surveyDayMessage(reference, date) : statusMessage(reference, status);
    if (applicant) await queueMessage(tx, applicant, wording);
  },
});
