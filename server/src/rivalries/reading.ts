import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { dueAt, isOpen } from '@rackmates/core/rivalries/rivalry';
import type { Context } from '../context';
import { closeIfDue } from './closing';
import { listRivalries, noSuchRivalry } from './queries';

/** A read that comes between a deadline and the job closes the rivalry itself, so none is ever seen overdue. */
export async function readRivalries(
  context: Context,
  viewerId: string,
  onlyId: string | null = null,
): Promise<Rivalry[]> {
  const found = await listRivalries(context.db, viewerId, onlyId);
  const overdue = found.filter((rivalry) => isOpen(rivalry) && dueAt(rivalry) <= context.clock.now());
  for (const { id } of overdue) await closeIfDue(context, id);
  return overdue.length > 0 ? listRivalries(context.db, viewerId, onlyId) : found;
}

export async function readRivalry(context: Context, viewerId: string, rivalryId: string): Promise<Rivalry> {
  const [rivalry] = await readRivalries(context, viewerId, rivalryId);
  if (!rivalry) throw noSuchRivalry();
  return rivalry;
}
