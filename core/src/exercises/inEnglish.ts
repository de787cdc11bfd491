import { french } from './glossary/french';
import { german } from './glossary/german';
import { italian } from './glossary/italian';
import { portuguese } from './glossary/portuguese';
import { spanish } from './glossary/spanish';
import { singularWords } from './nameWords';

const TERM_LENGTHS = [4, 3, 2, 1];

function createTranslator({
  connectives,
  terms,
}: {
  connectives: string[];
  terms: Record<string, string[]>;
}) {
  const dropped = connectives.flatMap(singularWords);
  const wordsOf = (text: string) => singularWords(text).filter((word) => !dropped.includes(word));
  const meanings = new Map(
    Object.entries(terms).flatMap(([english, written]) =>
      written.map((term) => [wordsOf(term).join(' '), english]),
    ),
  );
  return (name: string) => {
    const left = wordsOf(name);
    const meaningOf = (length: number) => meanings.get(left.slice(0, length).join(' '));
    const words: string[] = [];
    let known = 0;
    while (left.length > 0) {
      const length = TERM_LENGTHS.find(meaningOf) ?? 1;
      const meaning = meaningOf(length);
      const term = left.splice(0, length);
      words.push(meaning ?? term.join(' '));
      if (meaning) known += term.length;
    }
    return { text: words.join(' '), known };
  };
}

let translators: ReturnType<typeof createTranslator>[] | undefined;

/** Hevy exports names in the phone's language. Words that the best-fitting glossary lacks stay as they are. */
export function inEnglish(name: string): string {
  translators ??= [spanish, portuguese, french, german, italian].map(createTranslator);
  return translators
    .map((translate) => translate(name))
    .reduce((best, next) => (next.known > best.known ? next : best), { text: name, known: 0 }).text;
}
