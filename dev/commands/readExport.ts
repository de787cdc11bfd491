import { matchBuiltIn } from '@rackmates/core/exercises/matchName';
import { SKIP_REASONS, type ExportFile } from '@rackmates/core/import/read/exportFile';
import { checkFileSize } from '@rackmates/core/import/read/fileSize';
import { readExport, type Question } from '@rackmates/core/import/read/readExport';
import { UNITS } from '@rackmates/core/weights/units';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run -s read-export -- FILE [--unit kg|lb] [--date YYYY-MM-DD]';

const wordQuestion = (question: Question) =>
  question.about === 'unit'
    ? 'The file does not say what unit its weights are in. Add --unit kg or --unit lb.'
    : `The date “${question.written}” in row ${question.row} is ambiguous: its day and month can be read in more than one way. ` +
      `Say which day it is with ${question.options.map((day) => `--date ${day}`).join(' or ')}.`;

function totalsOf({ workouts, skipped }: ExportFile) {
  const sets = workouts.flatMap((workout) => workout.sets);
  const exercises = [...new Set(sets.map(({ exercise }) => exercise))];
  const matched = new Set(exercises.filter(({ name }) => matchBuiltIn(name)));
  return {
    workouts: workouts.length,
    sets: sets.length,
    reps: sets.reduce((sum, { reps }) => sum + reps, 0),
    volumeKg: Number(sets.reduce((sum, { reps, weightKg }) => sum + reps * weightKg, 0).toFixed(2)),
    matchedSets: sets.filter(({ exercise }) => matched.has(exercise)).length,
    skipped: skipped.reduce((sum, { rows }) => sum + rows.length, 0),
  };
}

async function main() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' }, date: { type: 'string', multiple: true } },
  });
  const unit = UNITS.find((known) => known === values.unit);
  if (positionals.length !== 1 || unit !== values.unit) throw new Error(USAGE);
  // npm runs scripts from the project's root, and says where it was called from.
  const path = resolve(String(process.env.INIT_CWD ?? '.'), ...positionals);

  checkFileSize((await stat(path)).size);
  const file = await readExport(await readFile(path, 'utf8'), { unit, dates: values.date });
  if ('about' in file) throw new Error(wordQuestion(file));
  for (const { reason, rows } of file.skipped) {
    console.error(`Skipped ${rows.length}, first in row ${rows[0]}: ${SKIP_REASONS[reason]}`);
  }
  console.log(JSON.stringify(totalsOf(file)));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
