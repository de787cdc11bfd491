import { expect, test } from 'vitest';
import { MINUTE } from '../../time/spans';
import { createDurationReader } from './durations';

test.each([
  ['1h 5m|48m|2h|30s|5m 30s', [65, 48, 120, 0.5, 5.5]],
  ['1小时2分钟|3分钟|4小时|30秒', [62, 3, 240, 0.5]],
  ['1 Std. 5 Min.|2 Std.', [65, 120]],
  ['2s|1s 5d|45d', [120, 65, 45]],
  ['45 мин|1 ч', [45, 60]],
  ['1d 2h|1h', [1560, 60]],
  ['3000|3,000|3.000,0|1:05:00|', [50, 50, 50, 65, 0]],
])('a file’s durations explain one another: %s', (column, minutes) => {
  const cells = column.split('|');
  const read = createDurationReader(cells);
  expect(cells.map((cell) => read(cell) / MINUTE)).toEqual(minutes);
});
