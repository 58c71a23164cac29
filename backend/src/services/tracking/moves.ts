import { addDays, type IsoDate } from '@neeljyot/domain/dates';
import { movesFrom } from '@neeljyot/domain/tracking';

import { today, type Context } from '../../context';
import { officeRefusal } from '../office-refusal';
import { announce, announceToUser } from '../updates/announce';
import type { Move } from './kind';
import { withMattersLocked, type KnownMatter, type MattersByReference } from './matters';
import { addTimelineEntry } from './timeline';

/** A move as the office words it. */
export interface Order {
  reference: string;
  status: string;
  note?: string | null;
  date?: IsoDate | null;
  /** A later row of its file moves the matter on, so its day may have passed. */
  isOvertaken?: boolean;
}

const FURTHEST_VISIT_DAYS = 365;

export function matterFor(matters: MattersByReference, { reference }: Order): KnownMatter {
  const matter = matters.get(reference);
  if (!matter) throw officeRefusal(`Nothing has the reference ${reference}.`);
  return matter;
}

/** Whether an order asks for nothing but what an entry of the history already says. */
export const repeats = ({ kind }: KnownMatter, { status, note, date }: Order, entry: Move) =>
  status === entry.status &&
  (!note || note === entry.note) &&
  (!date || date === entry.date || !kind.course.dated?.includes(status));

function checkVisitDay(ctx: Context, date: IsoDate, { isOvertaken }: Order) {
  if (date < today(ctx) && !isOvertaken)
    throw officeRefusal(`${date} has passed. Give a later date for the visit.`);
  if (date > addDays(today(ctx), FURTHEST_VISIT_DAYS))
    throw officeRefusal(`${date} is more than a year away. Check the date of the visit.`);
}

/** The move that an order comes to, or a `Refusal`. It writes nothing. */
export async function planMove(ctx: Context, matter: KnownMatter, order: Order): Promise<Move> {
  const { kind, reference } = matter;
  const { status } = order;
  const allowed = movesFrom(kind.course, matter.status);
  if (!allowed.includes(status)) {
    const choice = allowed.length > 0 ? `Allowed: ${allowed.join(', ')}.` : 'It has ended.';
    throw officeRefusal(`${reference} is ${matter.status} and cannot become ${status}. ${choice}`);
  }
  if (kind.course.explained?.includes(status) && !order.note)
    throw officeRefusal(`Add a note that tells the customer why ${reference} is ${status}.`);

  const date = kind.course.dated?.includes(status) ? (order.date ?? matter.usualDate) : null;
  if (date) checkVisitDay(ctx, date, order);
  const move = { status, note: order.note ?? '', date };
  await kind.check?.(ctx, matter, move);
  return move;
}

async function tellCustomer(tx: Context, matter: KnownMatter, { status, date }: Move) {
  const { id: subjectId, kind, reference, customerNo, userId, createdAt } = matter;
  // Whoever asks for a connection does so without signing in.
  if (kind.name === 'connection') return;
  const news = { kind: kind.name, subjectId, reference, status, date };
  if (customerNo) await announce(tx, [{ ...news, customerNo, audience: 'owner', createdAt }]);
  else if (userId) await announceToUser(tx, userId, news);
}

/** The status, its timeline entry and the customer's update, in the caller's transaction. */
export async function makeMove(tx: Context, matter: KnownMatter, move: Move): Promise<void> {
  await matter.kind.setStatus(tx, matter.id, move.status);
  await addTimelineEntry(tx, { subjectId: matter.id, ...move });
  await tellCustomer(tx, matter, move);
  await matter.kind.afterMove?.(tx, matter, move);
}

/** Answers the move that was made, or null where it only repeated the last one. */
export function moveStatus(ctx: Context, order: Order): Promise<Move | null> {
  return withMattersLocked(ctx, [order.reference], async (tx, matters) => {
    const matter = matterFor(matters, order);
    const move = await planMove(tx, matter, order);
    const last = matter.history.at(-1);
    if (last && repeats(matter, order, last)) return null;
    await makeMove(tx, matter, move);
    return move;
  });
}
