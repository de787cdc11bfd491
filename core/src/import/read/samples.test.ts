import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readWhole, sampleExport } from '../../../test/importing';

const expected = Papa.parse(sampleExport('expected.tsv').trim(), { header: true, dynamicTyping: true }).data;

const decimalComma = (cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2');

const RESAVES = {
  'with semicolons and decimal commas': (rows) =>
    Papa.unparse(
      rows.map((row) => row.map(decimalComma)),
      { delimiter: ';' },
    ),
  'with commas and quoted decimal commas': (rows) => Papa.unparse(rows.map((row) => row.map(decimalComma))),
  'with tabs and old Mac line ends': (rows) => Papa.unparse(rows, { delimiter: '\t', newline: '\r' }),
  'with a byte-order mark and every cell quoted': (rows) => `\ufeff${Papa.unparse(rows, { quotes: true })}`,
  'with a space after each separator': (rows) => Papa.unparse(rows, { delimiter: ', ', quotes: true }),
  'in capitals': (rows) => Papa.unparse(rows).toUpperCase(),
  'with dotted dates and no seconds': (rows) =>
    Papa.unparse(rows).replace(/(\d{4})-(\d\d)-(\d\d)( \d\d:\d\d)?(:00)?/g, '$3.$2.$1$4'),
  'with a title row and empty rows': ([header, ...rows]) =>
    Papa.unparse(
      [['My training, 2026'], [], header, [], ...rows, []].map((row) =>
        row.length > 1 ? row : header.map((_, at) => row[at] ?? ''),
      ),
    ),
  'padded to its widest row': (rows) =>
    Papa.unparse(rows.map((row) => Array.from({ length: 16 }, (_, at) => row[at] ?? ''))),
};

describe.each(expected)('$file', ({ file, unit_option: unit, workouts, sets, reps, volume_kg: volumeKg }) => {
  async function totalsOf(text) {
    const read = await readWhole(text, { unit });
    const all = read.workouts.flatMap((workout) => workout.sets);
    const sum = (value) => Number(all.reduce((total, set) => total + value(set), 0).toFixed(2));
    return [read.workouts.length, all.length, sum((set) => set.reps), sum((set) => set.reps * set.weightKg)];
  }

  test('gives its expected totals', async () => {
    expect(await totalsOf(sampleExport(file))).toEqual([workouts, sets, reps, volumeKg]);
  });

  test.each(Object.entries(RESAVES))('gives the same when saved again %s', async (_, resave) => {
    const rows = Papa.parse(sampleExport(file).replaceAll('\r', '').trim()).data;
    expect(await totalsOf(resave(rows))).toEqual([workouts, sets, reps, volumeKg]);
  });
});
