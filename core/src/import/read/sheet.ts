import { unescapeText } from '../../export/spreadsheetText';
import type { Day } from '../../time/day';
import { stageOf, type Pace } from '../pace';
import type { Field } from './columns';
import { readDates, type DateQuestion, type Moment } from './dates';
import { createDurationReader } from './durations';
import { findLayout, type Layout } from './layout';
import { createNumberReader } from './numbers';
import { cellOf, readTable, type Row } from './table';

const UTC_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const NUMBER_FIELDS: Field[] = ['weight', 'kg', 'lb', 'assistance', 'reps', 'rpe'];

type Reader<Value> = (row: Row, field: Field) => Value;

/** A file's rows, with readers that know how this file writes each kind of value. */
export interface Sheet {
  layout: Layout;
  rows: Row[];
  cell: Reader<string>;
  text: Reader<string>;
  number: Reader<number>;
  duration: Reader<number>;
  moment: Reader<Moment | undefined>;
  utc: Reader<number | undefined>;
}

/** One cell cannot say what 02/03 or 1,250 means, so the whole file is looked over before any is read. */
export async function openSheet(
  file: string,
  dateAnswers: readonly Day[],
  pace: Pace,
): Promise<Sheet | DateQuestion> {
  const text = file.replace(/\r\n?/g, '\n').replaceAll('\0', '');
  const layout = findLayout(text);
  const cell: Reader<string> = (row, field) => cellOf(row, layout, field);

  const rows: Row[] = [];
  const seen = { dates: new Map<string, number>(), numbers: new Set<string>(), durations: new Set<string>() };
  await readTable(text, layout, stageOf(pace, 0, 0.8), (row) => {
    rows.push(row);
    for (const date of [cell(row, 'date'), cell(row, 'end')]) {
      if (!seen.dates.has(date)) seen.dates.set(date, row.number);
    }
    for (const field of NUMBER_FIELDS) seen.numbers.add(cell(row, field));
    seen.durations.add(cell(row, 'duration'));
  });

  const moments = await readDates(seen.dates, dateAnswers, stageOf(pace, 0.8, 1));
  if (!(moments instanceof Map)) return moments;
  const readNumber = createNumberReader(seen.numbers, layout.separator);
  const readDuration = createDurationReader(seen.durations);
  // Strong and Hevy write a line break as a backslash and an n.
  const readText =
    layout.source === 'Rackmates'
      ? unescapeText
      : (written: string) => written.replaceAll('\\n', '\n').trim();
  return {
    layout,
    rows,
    cell,
    text: (row, field) => readText(cell(row, field)),
    number: (row, field) => readNumber(cell(row, field), row.number),
    duration: (row, field) => readDuration(cell(row, field)),
    moment: (row, field) => moments.get(cell(row, field)),
    utc: (row, field) => {
      const instant = UTC_INSTANT.test(cell(row, field)) ? Date.parse(cell(row, field)) : NaN;
      return instant >= 0 ? instant : undefined;
    },
  };
}
