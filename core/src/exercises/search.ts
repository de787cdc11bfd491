import MiniSearch, { type Query } from 'minisearch';
import { builtInExercise } from './catalogue';
import type { Exercise } from './exercise';
import { matchBuiltIn } from './matchName';
import { singularWords, standardWords } from './nameWords';
import { STAPLE_IDS } from './staples';

const BOOST = { name: 3, used: 4, staple: 2 };

/** Both "pulldown" and "pull down" are indexed, so that either is found while it is half typed. */
const indexedWords = (text: string) => [
  ...new Set([
    ...singularWords(text),
    ...singularWords(text.replace(/(down|crusher|lift)\b/g, ' $1')),
    ...standardWords(text),
  ]),
];

const toDocument = ({ id, name, equipment, primaryMuscle }: Exercise) => ({
  id,
  name,
  more: [...(builtInExercise(id)?.aliases ?? []), equipment, primaryMuscle].join(' '),
});

/** Edit distance counts two swapped letters as two slips, which ranks "bent" with "bench" for "benhc". */
const swappedLetters = (word: string) =>
  Array.from(word, (letter, at) => word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2));

/** From strict to forgiving. */
function readings(typed: string): Query[] {
  const words = singularWords(typed);
  const all = (queries: Query[]): Query => ({ combineWith: 'AND', queries });
  const any = (queries: Query[]): Query => ({ combineWith: 'OR', queries });
  return [
    any([all(words), all(standardWords(typed))]),
    all(words.map((word) => any(swappedLetters(word)))),
    { combineWith: 'AND', queries: words, fuzzy: (word) => word.length > 3 && 0.25, maxFuzzy: 2 },
  ];
}

export type ExerciseSearch = (typed: string, isUsed: (id: string) => boolean) => Exercise[];

/** Finds exercises by name, alias, muscle or equipment, best first. The index is built at the first search. */
export function createSearch(exercises: readonly Exercise[]): ExerciseSearch {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const index = new MiniSearch({
    fields: ['name', 'more'],
    tokenize: indexedWords,
    searchOptions: { prefix: true, boost: { name: BOOST.name }, tokenize: (word) => [word] },
  });

  return (typed, isUsed) => {
    if (index.documentCount === 0) index.addAll(exercises.map(toDocument));
    const boostDocument = (id: string) =>
      isUsed(id) ? BOOST.used : STAPLE_IDS.includes(id) ? BOOST.staple : 1;
    let ids: string[] = [];
    for (const query of readings(typed)) {
      ids = index.search(query, { boostDocument }).map(({ id }) => String(id));
      if (ids.length > 0) break;
    }
    const named = matchBuiltIn(typed);
    return [...new Set(named ? [named.id, ...ids] : ids)].flatMap((id) => byId.get(id) ?? []);
  };
}
