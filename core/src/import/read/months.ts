import { plainWords } from '../../exercises/nameWords';

const LANGUAGES =
  'af ar bg bn ca cs da de de-AT el es et eu fa fi fil fr gl he hi hr hu id is it lt lv mk ms nb nl pl pt ro ru sk sl sq sr sr-Latn sv sw th tr uk';

/** Many languages inflect a month that follows a day. */
const STYLES: Intl.DateTimeFormatOptions[] = [
  { month: 'short' },
  { month: 'long' },
  { month: 'short', day: 'numeric' },
  { month: 'long', day: 'numeric' },
];

export const wordsOfDate = (text: string): string[] =>
  plainWords(text.replaceAll('.', '').replace(/\d+/g, ' '))
    // German spreadsheets abbreviate März in a way that Intl does not.
    .map((word) => (word === 'mrz' ? 'marz' : word));

/** Gives 1 to 12 for a word that is, or starts, the name of exactly one month. */
type MonthReader = (word: string) => number | undefined;

function createMonthReader(language: string): MonthReader {
  const formats = STYLES.map(
    (style) => new Intl.DateTimeFormat(`${language}-u-ca-gregory-nu-latn`, { ...style, timeZone: 'UTC' }),
  );
  const names = Array.from({ length: 12 }, (_, month) =>
    formats.flatMap((format) => wordsOfDate(format.format(Date.UTC(2024, month, 15)))),
  );
  const onlyMonth = (fits: (name: string) => boolean) => {
    const months = names.flatMap((own, month) => (own.some(fits) ? [month + 1] : []));
    return months.length === 1 ? months[0] : undefined;
  };
  return (word) =>
    onlyMonth((name) => name === word) ?? onlyMonth((name) => word.length >= 3 && name.startsWith(word));
}

const readers: Record<string, MonthReader> = {};

/** What these words mean in each language that knows any of them. Languages that agree count once. */
export async function monthTables(
  words: string[],
  pause: () => Promise<void>,
): Promise<Map<string, number>[]> {
  const tables = new Map<string, Map<string, number>>();
  for (const language of words.length > 0 ? ['en', ...LANGUAGES.split(' ')] : []) {
    const monthOf = (readers[language] ??= createMonthReader(language));
    const known = words.flatMap((word) => {
      const month = monthOf(word);
      return month ? [[word, month] as const] : [];
    });
    if (known.length > 0) tables.set(known.join(), new Map(known));
    if (language === 'en' && known.length === words.length) break;
    await pause();
  }
  return [...tables.values()];
}
