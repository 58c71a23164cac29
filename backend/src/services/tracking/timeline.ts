import type { Context } from '../../context';
import { timelineEntries } from '../../db/schema/tracking';

export async function addTimelineEntry(
  { db, clock }: Context,
  entry: { subjectId: string; status: string; note?: string | null },
): Promise<void> {
  await db.insert(timelineEntries).values({ ...entry, at: clock.now() });
}
