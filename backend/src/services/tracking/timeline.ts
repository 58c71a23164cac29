import type { IsoDate } from '@neeljyot/domain/dates';

import type { Context } from '../../context';
import { statement } from '../../db/statement';

const insertEntry = statement<[string, string, string | null, IsoDate | null, Date]>(`
  insert into timeline_entries (subject_id, status, note, date, at) values ($1, $2, $3, $4, $5)`);

export async function addTimelineEntry(
  tx: Context,
  entry: { subjectId: string; status: string; note?: string | null; date?: IsoDate | null },
): Promise<void> {
  const { subjectId, status, note = null, date = null } = entry;
  await insertEntry(tx, subjectId, status, note, date, tx.clock.now());
}

/** SQL for the `history` of the row whose id is in the given column, such as `r.id`. */
export const historySql = (idColumn: `${string}.id`) => `coalesce((
  select json_agg(json_build_object(
    'status', e.status, 'at', e.at, 'note', coalesce(e.note, ''), 'date', e.date
  ) order by e.id)
  from timeline_entries e where e.subject_id = ${idColumn}
), '[]')`;
