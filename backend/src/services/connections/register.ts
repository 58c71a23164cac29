import type { ConnectionStatus } from '@neeljyot/domain/vocabulary';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { connectionRequests } from '../../db/schema/connections';
import { streamRows } from '../../db/stream';

type Entry = Omit<typeof connectionRequests.$inferSelect, 'id'> & { surveyDate: string | null };

/** The office's work list, longest waiting first. */
export const applicationsIn = (ctx: Context, statuses: readonly ConnectionStatus[]) =>
  streamRows<Entry>(
    ctx,
    sql`
      select reference, status, segment, name, mobile, language, address, pincode,
        created_at as "createdAt", consented_at as "consentedAt",
        (
          select date from timeline_entries e where e.subject_id = c.id and date is not null
          order by e.id desc limit 1
        ) as "surveyDate"
      from connection_requests c where status in ${statuses} order by created_at`,
  );
