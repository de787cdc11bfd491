import type { Day } from '../../time/day';
import { DAY, SECOND } from '../../time/spans';
import { wordsOfDate } from './months';
import { westernDigits } from './numbers';

const LONGEST_DATE = 60;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const CLOCK = /T?(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|\s(\d\d?)\.(\d\d)(?:\.(\d\d))?$/;
const ZONE = /(:\d\d(?:\.\d+)?) ?(Z|UTC|[+-]\d\d:?\d\d)$/;
const MORNING = /\ba\.? ?m\b\.?|vorm\.|上午|午前|오전|ÖÖ|π\.μ\./i;
const AFTERNOON = /\bp\.? ?m\b\.?|nachm\.|下午|晚上|午後|오후|ÖS|μ\.μ\./i;
/** Older than any of the apps, so a two-digit year below it must be something else. */
const FIRST_SHORT_YEAR = 8;

/** A date taken apart, before it is known which number is which. */
export interface DateParts {
  numbers: string[];
  words: string[];
  /** Written in a way that nobody uses with the month first. */
  neverMonthFirst: boolean;
  /** `HH:MM:SS`. Noon where the file gives no time. */
  time: string;
  /** `Z`, an offset, or nothing for the local clock. */
  zone: string;
}

export const FIELD_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type FieldOrder = (typeof FIELD_ORDERS)[number];

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

function spellSerial(serial: string): string {
  const seconds = Math.round(((Number(serial.replace(',', '.')) - SERIAL_OF_1970) * DAY) / SECOND);
  return new Date(seconds * SECOND).toISOString().slice(0, 19);
}

export function splitDate(cell: string): DateParts {
  const written = westernDigits(cell.slice(0, LONGEST_DATE));
  const zone =
    ZONE.exec(written)?.[2]
      ?.replace('UTC', 'Z')
      .replace(/(\d\d)(\d\d)/, '$1:$2') ?? '';
  const text = SERIAL.test(written) ? spellSerial(written) : written.replace(ZONE, '$1');
  const [hour = '12', minute = '00', second = '00'] = CLOCK.exec(text)?.slice(1).filter(Boolean) ?? [];
  const unclocked = text.replace(CLOCK, ' ');
  const date = unclocked.replace(MORNING, '').replace(AFTERNOON, '');
  const hours = date === unclocked ? hour : (Number(hour) % 12) + (AFTERNOON.test(unclocked) ? 12 : 0);
  const numbers = date.match(/\d+/g) ?? [];
  return {
    numbers,
    words: numbers.length === 2 ? wordsOfDate(date) : [],
    neverMonthFirst: /\d\. ?\d|\d\D+\d+ ?[月월]|\d th/i.test(date),
    time: `${twoDigits(hours)}:${minute}:${second}`,
    zone,
  };
}

function realDay(year = '', month = '', day = ''): Day | undefined {
  const fullYear = year.length === 2 && Number(year) >= FIRST_SHORT_YEAR ? `20${year}` : year;
  const written = `${fullYear}-${twoDigits(month)}-${twoDigits(day)}`;
  if (!/^(19[89]|20\d)\d-\d\d-\d\d$/.test(written)) return undefined;
  const date = new Date(Date.UTC(Number(fullYear), Number(month) - 1, Number(day)));
  return date.toISOString().startsWith(written) ? written : undefined;
}

/** The day that the parts name under one reading, if they name one. */
export function dayUnder(parts: DateParts, order: FieldOrder, months: Map<string, number>): Day | undefined {
  const [first = '', second, third] = parts.numbers;
  const startsWithYear = first.length === 4;
  if (parts.numbers.length === 2) {
    const named = new Set(parts.words.flatMap((word) => months.get(word) ?? []));
    const month = named.size === 1 ? [...named].join() : '';
    return startsWithYear ? realDay(first, month, second) : realDay(second, month, first);
  }
  if (parts.numbers.length !== 3) return undefined;
  if (startsWithYear || order === 'ymd') return realDay(first, second, third);
  return order === 'dmy' || parts.neverMonthFirst
    ? realDay(third, second, first)
    : realDay(third, first, second);
}
