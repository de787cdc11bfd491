import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { replayHistory } from '@rackmates/core/prediction/replay';
import { UNITS } from '@rackmates/core/weights/units';
import Papa from 'papaparse';
import { z } from 'zod';

const USAGE =
  'Usage: npm run -s taps -- FILE, a CSV with the columns workout, exercise, weight, unit and reps';

const rowSchema = z.object({
  workout: z.string(),
  exercise: z.string(),
  weight: z.coerce.number(),
  unit: z.enum(UNITS),
  reps: z.coerce.number(),
});

async function readHistory(file: string | undefined) {
  if (!file) throw new Error('No file was named.');
  // npm runs a script from the project's root, and leaves the caller's folder in INIT_CWD.
  const environment: NodeJS.Dict<string> = process.env;
  const text = await readFile(resolve(environment.INIT_CWD ?? '.', file), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data.map((row, index) => {
    const { data, error } = rowSchema.safeParse(row);
    if (error) throw new Error(`Line ${index + 2} can’t be read.\n${z.prettifyError(error)}`);
    return data;
  });
}

readHistory(process.argv[2]).then(
  (rows) => console.log(JSON.stringify(replayHistory(rows))),
  (error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 1;
  },
);
