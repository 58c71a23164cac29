import { movesFrom } from '@neeljyot/domain/tracking';

import type { Context } from '../../context';
import { withAccountsLocked } from '../accounts/lock';
import type { Matter, TrackedKind } from './kind';
import { TRACKED_KINDS } from './kinds';

export type KnownMatter = Matter & { kind: TrackedKind };
export type MattersByReference = Map<string, KnownMatter>;

function byKind(references: string[]) {
  return TRACKED_KINDS.map((kind) => ({
    kind,
    own: references.filter((reference) => reference.startsWith(kind.prefix)),
  })).filter(({ own }) => own.length > 0);
}

export async function findMatters(ctx: Context, references: string[]) {
  const found: MattersByReference = new Map();
  for (const { kind, own } of byKind(references))
    for (const matter of await kind.find(ctx, own))
      found.set(matter.reference, { ...matter, kind });
  return found;
}

/** Accounts are locked first, as everywhere else, and the matters are read again after that. */
export async function withMattersLocked<Result>(
  ctx: Context,
  references: string[],
  work: (tx: Context, matters: MattersByReference) => Promise<Result>,
): Promise<Result> {
  const unlocked = [...(await findMatters(ctx, references)).values()];
  const customerNos = unlocked.flatMap(({ customerNo }) => customerNo ?? []);
  return withAccountsLocked(ctx, customerNos, async (tx) => {
    for (const { kind, own } of byKind(references)) await kind.lock(tx, own);
    return work(tx, await findMatters(tx, references));
  });
}

/** What has not ended, of every kind and newest first, with where each may go next. */
export async function openMatters(ctx: Context, mostOfAKind = 1000) {
  const open = [];
  for (const { name, course, newestOpen } of TRACKED_KINDS)
    for (const matter of await newestOpen(ctx, mostOfAKind)) {
      const next = movesFrom(course, matter.status).map((status) => ({
        status,
        takesDate: course.dated?.includes(status) ?? false,
        needsNote: course.explained?.includes(status) ?? false,
      }));
      open.push({ ...matter, kind: name, next });
    }
  return open.sort((a, b) => b.createdAt.getTime() - a.createdAt.getTime());
}
