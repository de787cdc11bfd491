import { expect, test } from 'vitest';
import { flatOut } from '../pace';
import { readDates } from './dates';

const read = (cells, answers = []) =>
  readDates(new Map(cells.map((cell, at) => [cell, at + 2])), answers, flatOut);
const daysOf = async (cells, answers) => Array.from((await read(cells, answers)).values(), ({ day }) => day);

test.each([
  '2026-03-24 18:05:00',
  '2026-03-24T18:05',
  '2026/3/24 18:05',
  '2026-03-24 6:05:00\u202fp.m.',
  '2026年3月24日 下午6:05',
  '24/03/2026 18:05',
  '3/24/26 6:05 PM',
  '24.3.2026 18.05',
  '24 Mar 2026, 18:05',
  'March 24, 2026 at 6:05 pm',
  '24-Mrz-26 18:05',
  '24 3월 2026, 18:05',
  '٢٠٢٦-٠٣-٢٤ ١٨:٠٥:٠٠',
  '46105.753472222',
])('“%s” is 24 March 2026 at 18:05 on the local clock', async (cell) => {
  expect((await read([cell])).get(cell)).toEqual({
    day: '2026-03-24',
    instant: new Date(2026, 2, 24, 18, 5).getTime(),
  });
});

test('a time zone is honoured, and the day stays as written', async () => {
  const [moment] = (await read(['2026-03-24T00:30:00+05:30'])).values();
  expect(moment).toEqual({ day: '2026-03-24', instant: Date.UTC(2026, 2, 23, 19) });
});

test.each(
  'ar ca cs da de el es fi fr he hi hr hu id it ja ko nb nl pl pt ro ru sv th tr uk vi zh'.split(' '),
)('a year of month names in %s', async (language) => {
  const format = new Intl.DateTimeFormat(`${language}-u-ca-gregory`, { month: 'short', timeZone: 'UTC' });
  const days = Array.from({ length: 12 }, (_, month) => new Date(Date.UTC(2026, month, 4)));
  const cells = days.map((day) => `4 ${format.format(day)} 2026, 18:00`);
  expect(await daysOf(cells)).toEqual(days.map((day) => day.toISOString().slice(0, 10)));
});

test('one date that can be read only one way settles the rest of the file', async () => {
  expect(await daysOf(['02/03/2026', '13/03/2026'])).toEqual(['2026-03-02', '2026-03-13']);
  expect(await daysOf(['02/03/2026', '02/13/2026'])).toEqual(['2026-02-03', '2026-02-13']);
});

test('otherwise the lifter is asked about the first date that differs', async () => {
  const cells = ['03/03/2026', '04/03/2026', '05/03/2026'];
  expect(await read(cells)).toEqual({
    about: 'date',
    row: 3,
    written: '04/03/2026',
    options: ['2026-03-04', '2026-04-03'],
  });
  expect(await daysOf(cells, ['2026-04-03'])).toEqual(['2026-03-03', '2026-04-03', '2026-05-03']);
  expect(await read(cells, ['1999-01-01'])).toMatchObject({ about: 'date', row: 3 });
});

test('so is a month that two languages spell alike, and a short year that could come first', async () => {
  expect((await read(['4 lis 2026'])).options.sort()).toEqual(['2026-10-04', '2026-11-04']);
  expect((await read(['26/03/24'])).options).toEqual(['2024-03-26', '2026-03-24']);
});
