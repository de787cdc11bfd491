import type { Exercise } from '../../exercises/exercise';
import { flatOut, stageOf, type Pace } from '../pace';
import type { ExportFile } from '../read/exportFile';
import type { Holdings } from './holdings';
import { matchExercises, type NameMatch } from './matchExercises';
import { compareWithHeld } from './newWorkouts';
import { findTypos, type Typo } from './typos';

/** What an import would add. Its `workouts` are the new ones only. */
export interface ImportPlan extends ExportFile {
  holdings: Holdings;
  alreadyHeld: number;
  matches: NameMatch[];
  typos: Typo[];
}

export async function planImport(
  file: ExportFile,
  holdings: Holdings,
  pace: Pace = flatOut,
): Promise<ImportPlan> {
  const comparison = compareWithHeld(file.workouts, holdings.workouts);
  const { fresh: workouts, alreadyHeld } = comparison;
  const matches = await matchExercises(file.source, comparison, holdings, stageOf(pace, 0, 0.3));
  const typos = await findTypos(workouts, matches, holdings.entries, stageOf(pace, 0.3, 1));
  return { ...file, workouts, holdings, alreadyHeld, matches, typos };
}

/** The plan with one name logged under another exercise, whose history decides anew what looks like a typo. */
export async function rematch(
  plan: ImportPlan,
  { written }: NameMatch,
  exercise: Exercise,
  pace: Pace = flatOut,
): Promise<ImportPlan> {
  const matches = plan.matches.map((match) => (match.written === written ? { ...match, exercise } : match));
  return { ...plan, matches, typos: await findTypos(plan.workouts, matches, plan.holdings.entries, pace) };
}

export const setCountOf = ({ matches }: ImportPlan): number =>
  matches.reduce((sum, { sets }) => sum + sets, 0);
