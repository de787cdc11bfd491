import { gateRefusal, isPremiumAt, maySaveSplit } from '@rackmates/core/premium/gates';
import type { Split } from '@rackmates/core/splits/split';
import { applyEdit, type Edit } from '@rackmates/core/sync/edit';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { Refused } from '../http/Refused';
import type { User } from '../users/tables';
import { splitDays, splits } from './tables';

const { userId, stamp: _stamp, ...splitColumns } = getTableColumns(splits);
const { id, name, weekday, exerciseIds } = splitDays;

export async function readSplits(db: Database, where: SQL | undefined): Promise<Split[]> {
  const rows = await db
    .select({ split: splitColumns, day: { id, name, weekday, exerciseIds } })
    .from(splits)
    .innerJoin(splitDays, and(eq(splitDays.userId, userId), eq(splitDays.splitId, splits.id)))
    .where(where)
    .orderBy(splits.stamp, splitDays.order);
  const found = new Map<string, Split>();
  for (const { split, day } of rows) {
    found.set(split.id, { ...split, days: [...(found.get(split.id)?.days ?? []), day] });
  }
  return [...found.values()];
}

export async function saveSplit(
  tx: Database,
  user: User,
  edit: Edit<Split>,
  { stamp, now }: { stamp: number; now: number },
): Promise<void> {
  const splitId = edit.value.id;
  const [stored] = await readSplits(tx, and(eq(userId, user.id), eq(splits.id, splitId)));
  const { days, ...split } = stored && stored.deletedAt !== null ? stored : applyEdit(stored, edit);
  if (!maySaveSplit(isPremiumAt(user, now), split)) throw new Refused(403, gateRefusal('splits'));

  const row = { ...split, userId: user.id, stamp };
  await tx
    .insert(splits)
    .values(row)
    .onConflictDoUpdate({ target: [userId, splits.id], set: row });
  await tx.delete(splitDays).where(and(eq(splitDays.userId, user.id), eq(splitDays.splitId, splitId)));
  await tx.insert(splitDays).values(days.map((day, order) => ({ ...day, userId: user.id, splitId, order })));
}
