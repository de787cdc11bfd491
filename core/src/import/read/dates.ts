import type { Day } from '../../time/day';
import { forEachPaced, stageOf, type Pace } from '../pace';
import { dayUnder, FIELD_ORDERS, splitDate, type DateParts } from './dateParts';
import { monthTables } from './months';

const DATES_PER_SLICE = 100;

export interface Moment {
  day: Day;
  instant: number;
}

export interface DateQuestion {
  about: 'date';
  row: number;
  written: string;
  options: Day[];
}

interface WrittenDate extends DateParts {
  written: string;
  row: number;
}

/** Each way to read the file's dates, as the day that it gives for each. Only those that read the most are kept. */
async function bestReadings(dates: WrittenDate[], pace: Pace): Promise<(Day | undefined)[][]> {
  const tables = await monthTables([...new Set(dates.flatMap(({ words }) => words))], () => pace(0));
  const orderMatters = dates.some(({ numbers }) => numbers.length === 3 && numbers[0]?.length !== 4);
  const readings = (orderMatters ? FIELD_ORDERS : FIELD_ORDERS.slice(0, 1)).flatMap((order) =>
    (tables.length > 0 ? tables : [new Map<string, number>()]).map((months) => ({
      order,
      months,
      days: new Array<Day | undefined>(),
    })),
  );
  await forEachPaced(dates, DATES_PER_SLICE, pace, (date) => {
    for (const { order, months, days } of readings) days.push(dayUnder(date, order, months));
  });
  const counts = readings.map(({ days }) => days.filter(Boolean).length);
  return readings.filter((_, index) => counts[index] === Math.max(...counts)).map(({ days }) => days);
}

/**
 * Reads all of a file's dates one way, given each with its first row. Where several ways fit them all
 * (02/03/2026, or a month that two languages spell alike) it takes the next of `answers`, or asks.
 */
export async function readDates(
  firstRows: Map<string, number>,
  answers: readonly Day[],
  pace: Pace,
): Promise<Map<string, Moment> | DateQuestion> {
  const dates: WrittenDate[] = [];
  await forEachPaced([...firstRows], DATES_PER_SLICE, stageOf(pace, 0, 0.4), ([written, row]) => {
    dates.push({ written, row, ...splitDate(written) });
  });
  let readings = await bestReadings(dates, stageOf(pace, 0.4, 0.8));
  const unused = [...answers];
  const moments = new Map<string, Moment>();
  let question: DateQuestion | undefined;
  await forEachPaced(dates, DATES_PER_SLICE, stageOf(pace, 0.8, 1), ({ written, row, time, zone }, index) => {
    const options = [...new Set(readings.flatMap((days) => days[index] ?? []))];
    const day = options.length > 1 ? unused.shift() : options[0];
    if (day === undefined || !options.includes(day)) {
      if (options.length > 1) question ??= { about: 'date', row, written, options };
      return;
    }
    readings = readings.filter((days) => days[index] === day);
    const instant = Date.parse(`${day}T${time}${zone}`);
    if (!Number.isNaN(instant)) moments.set(written, { day, instant });
  });
  return question ?? moments;
}
