import { MAX_LIVE_MS } from '../../workouts/forgotten';
import type { Moment } from './dates';
import type { FileExercise, FileSet, FileWorkout } from './exportFile';
import type { Sheet } from './sheet';
import type { Row } from './table';

interface Block {
  index: number;
  lastNumber: number;
  lastNote: string;
}

function timesOf(sheet: Sheet, row: Row, start: Moment) {
  const startedAt = sheet.utc(row, 'startedUtc') ?? start.instant;
  const end = sheet.moment(row, 'end');
  const lasted = end ? end.instant - start.instant : sheet.duration(row, 'duration');
  // A workout that was left running says nothing about how long it took.
  const believed = lasted > 0 && lasted <= MAX_LIVE_MS ? lasted : 0;
  return { startedAt, endedAt: sheet.utc(row, 'finishedUtc') ?? startedAt + believed };
}

/** Collects the rows of one workout, starting from its first, into blocks of sets. */
export function gatherWorkout(sheet: Sheet, first: Row, start: Moment) {
  const workout: FileWorkout = {
    name: sheet.text(first, 'title'),
    note: '',
    day: start.day,
    ...timesOf(sheet, first, start),
    sets: [],
  };
  const latestBlocks = new Map<FileExercise, Block>();
  const noteLines = new Map<FileExercise, Set<string>>();
  let blocks = 0;

  /** Rows of a superset may alternate, so an exercise gets a second block only when its numbering starts again. */
  function blockFor({ exercise, label }: FileSet, number: number): Block {
    let block = latestBlocks.get(exercise);
    const warmsUpAgain =
      label === 'warmup' && Number.isNaN(number) && workout.sets.at(-1)?.exercise !== exercise;
    if (!block || (warmsUpAgain ? 0 : number) <= block.lastNumber) {
      block = { index: blocks++, lastNumber: -1, lastNote: '' };
      latestBlocks.set(exercise, block);
    }
    if (!Number.isNaN(number)) block.lastNumber = number;
    return block;
  }

  return {
    /** A row without a set can still carry the workout's note, or a note on its exercise. */
    add(row: Row, exercise: FileExercise, set: FileSet | undefined) {
      workout.note ||= sheet.text(row, 'workoutNote');
      if (!set) {
        const note = sheet.text(row, 'note');
        if (note) noteLines.set(exercise, (noteLines.get(exercise) ?? new Set<string>()).add(note));
        return;
      }
      const block = blockFor(set, parseInt(sheet.cell(row, 'order'), 10));
      // Strong and Hevy keep one note for an exercise, and may print it on each of its rows.
      const isReprint = set.note === block.lastNote && ['Strong', 'Hevy'].includes(sheet.layout.source);
      block.lastNote = set.note;
      workout.sets.push({ ...set, block: block.index, note: isReprint ? '' : set.note });
    },

    finish(): FileWorkout {
      for (const [exercise, lines] of noteLines) {
        const set = workout.sets.find((one) => one.exercise === exercise);
        if (set) set.note = [...lines.add(set.note)].join('\n').trim();
      }
      workout.sets.sort((one, other) => one.block - other.block || one.row - other.row);
      return workout;
    },
  };
}
