import type { IsoDate } from '@neeljyot/domain/dates';
import { hasEnded, type Course } from '@neeljyot/domain/tracking';

import type { Context } from '../../context';
import { statement } from '../../db/statement';
import { randomReference } from '../secrets';
import { historySql } from './timeline';

export interface Move<Status extends string = string> {
  status: Status;
  note: string;
  date: IsoDate | null;
}

/** A request, a complaint or a connection, as far as moving it needs to know it. */
export interface Matter {
  id: string;
  reference: string;
  status: string;
  topic: string;
  customerNo: string | null;
  userId: string | null;
  usualDate: IsoDate | null;
  createdAt: Date;
  history: Move[];
}

interface Definition<Status extends string> {
  name: 'request' | 'complaint' | 'connection';
  /** The two capitals that its references start with. */
  prefix: string;
  course: Course<Status>;
  /** It has the columns id, reference, status and created_at. */
  table: string;
  /** SQL over that table. */
  columns: {
    /** A word for what it is about. */
    topic: string;
    /** Its account, which is locked for a move and whose owner gets the update. */
    customerNo?: string;
    /** Who gets the update where there is no account. */
    userId?: string;
    /** The day of the visit, where the office names none. */
    usualDate?: string;
  };
  /** Throws a `Refusal` to stop a move that the course allows. It must write nothing. */
  check?(ctx: Context, matter: Matter, move: Move<Status>): Promise<void>;
  /** Whatever else a move causes, in the same transaction. */
  afterMove?(tx: Context, matter: Matter, move: Move<Status>): Promise<void>;
}

const REFERENCE_LENGTH = 8;

export function trackedKind<Status extends string>(definition: Definition<Status>) {
  const kind: Definition<string> = definition;
  const { prefix, course, table, columns } = kind;
  const { topic, customerNo = 'null', userId = 'null', usualDate = 'null' } = columns;
  const select = `
    select id, reference, status, created_at as "createdAt", ${topic} as topic,
      ${customerNo} as "customerNo", ${userId} as "userId", ${usualDate} as "usualDate",
      ${historySql('m.id')} as history
    from ${table} m`;
  const endings = Object.keys(course.moves).filter((status) => hasEnded(course, status));

  return {
    ...kind,
    newReference: () => `${prefix}-${randomReference(REFERENCE_LENGTH)}`,
    find: statement<[references: string[]], Matter>(`${select} where reference = any($1)`),
    lock: statement<[references: string[]]>(
      `select from ${table} where reference = any($1) order by id for no key update`,
    ),
    newestOpen: statement<[most: number], Matter>(
      `${select} where status not in ('${endings.join("', '")}') order by created_at desc limit $1`,
    ),
    setStatus: statement<[id: string, status: string]>(
      `update ${table} set status = $2 where id = $1`,
    ),
  };
}

export type TrackedKind = ReturnType<typeof trackedKind>;
