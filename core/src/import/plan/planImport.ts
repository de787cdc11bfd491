import { flatOut, stageOf, type Pace } from '../pace';
import type { ExportFile } from '../read/exportFile';
import type { Holdings } from './holdings';
import { matchExercises, type NameMatch } from './matchExercises';
import { compareWithHeld } from './newWorkouts';
import { findTypos, type Typo } from './typos';
import { workoutIds } from './workoutIds';

/** What the lifter changed in the preview. */
export interface Choices {
  /** A name as the file writes it, and the id of the exercise to log it under. A later pair wins. */
  exercises: [written: string, exerciseId: string][];
  restoresDeleted: boolean;
}

export const NO_CHOICES: Choices = { exercises: [], restoresDeleted: false };

/** What an import would add. Its `workouts` are the new ones only. */
export interface ImportPlan extends ExportFile {
  holdings: Holdings;
  sets: number;
  alreadyHeld: number;
  /** How many of the file's workouts were imported before and then deleted. */
  deletedBefore: number;
  matches: NameMatch[];
  typos: Typo[];
}

export async function planImport(
  file: ExportFile,
  holdings: Holdings,
  choices = NO_CHOICES,
  pace: Pace = flatOut,
): Promise<ImportPlan> {
  const { fresh, alreadyHeld, earlierChoices } = compareWithHeld(file.workouts, holdings.workouts);
  const { wasDeleted } = workoutIds(holdings);
  const unseen = fresh.filter((workout) => !wasDeleted(workout));
  const adding = { ...file, workouts: choices.restoresDeleted ? fresh : unseen };

  const chosen = new Map([...earlierChoices, ...choices.exercises]);
  const matches = await matchExercises(adding, chosen, holdings, stageOf(pace, 0, 0.3));
  return {
    ...adding,
    holdings,
    sets: matches.reduce((sum, { sets }) => sum + sets, 0),
    alreadyHeld,
    deletedBefore: fresh.length - unseen.length,
    matches,
    typos: await findTypos(adding.workouts, matches, holdings.entries, stageOf(pace, 0.3, 1)),
  };
}
