import type { Answers, Question } from '@rackmates/core/import/read/readExport';
import { toKg, UNITS, type Unit } from '@rackmates/core/weights/units';
import { formatDay } from '../../../format/dates';
import { formatWeight } from '../../../format/weights';

/** One way to read the file, and what it would mean. */
export interface Reading {
  title: string;
  lines: [what: string, figure: string][];
  answers: Answers;
}

export const UNIT_WORDS: Record<Unit, string> = { kg: 'Kilograms', lb: 'Pounds' };

/** Both readings of a weight are shown in the lifter's own unit, where a wrong one stands out. */
export function wordQuestion(question: Question, answers: Answers, shownIn: Unit) {
  if (question.about === 'unit') {
    return {
      title: 'Kilograms or pounds?',
      message: 'Your file doesn’t say, and records are permanent. Which of these are your heaviest lifts?',
      readings: UNITS.map((unit): Reading => ({
        title: UNIT_WORDS[unit],
        lines: question.heaviest.map(({ name, weight, reps }) => [
          name,
          `${formatWeight(toKg(weight, unit), shownIn)} × ${reps}`,
        ]),
        answers: { ...answers, unit },
      })),
    };
  }
  return {
    title: 'Which day is this?',
    message: `Row ${question.row} of your file says “${question.written}”. Its other dates will be read the same way.`,
    readings: question.options.map((day): Reading => ({
      title: `${formatDay(day, 'weekday')}, ${formatDay(day, 'fullDate')}`,
      lines: [],
      answers: { ...answers, dates: [...(answers.dates ?? []), day] },
    })),
  };
}
