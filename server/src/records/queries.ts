import { recordValues, type RecordEntry } from '@rackmates/core/records/record';
import type { SQL } from 'drizzle-orm';
import { byColumn, manyRows, type ByColumn } from '../db/bulk';
import type { Database } from '../db/database';
import { prepared, type Slot } from '../db/prepared';
import { personalRecords } from './tables';

const insertRecords = prepared('insert_records', (db, slot: Slot<ByColumn>) =>
  db.insert(personalRecords).select(manyRows(personalRecords, slot)).onConflictDoNothing(),
);

export async function addRecordEntries(
  tx: Database,
  userId: string,
  entries: (RecordEntry & { stamp: number })[],
): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.flatMap(({ setId, kinds, ...entry }) =>
    kinds.map((kind) => {
      const valueKg = kind === 'max_reps' ? null : (recordValues(entry)[kind] ?? null);
      return { ...entry, userId, kind, valueKg, setEntryId: setId };
    }),
  );
  await insertRecords(tx, byColumn(personalRecords, rows));
}

/** Entries as devices sent them, oldest first: the rows of one entry's kinds are put back together. */
export async function readRecordEntries(db: Database, where: SQL | undefined): Promise<RecordEntry[]> {
  const rows = await db
    .select()
    .from(personalRecords)
    .where(where)
    .orderBy(personalRecords.achievedAt, personalRecords.kind);
  const entries = new Map<string, RecordEntry>();
  for (const { id, setEntryId, workoutId, exerciseId, weightKg, reps, achievedAt, kind } of rows) {
    const kinds = [...(entries.get(id)?.kinds ?? []), kind];
    entries.set(id, { id, setId: setEntryId, workoutId, exerciseId, weightKg, reps, achievedAt, kinds });
  }
  return [...entries.values()];
}
