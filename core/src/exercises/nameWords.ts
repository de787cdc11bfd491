const PUNCTUATION = /[\s!-/:-@[-`{-~\u2000-\u206f]+/;

/** A name's words without case, accents or punctuation. */
export const plainWords = (name: string): string[] =>
  name
    .normalize('NFKD')
    .replace(/['’\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(PUNCTUATION)
    .filter(Boolean);

/** A name that is all punctuation stays as it is. */
export const plainName = (name: string): string => plainWords(name).join(' ') || name.trim();

const singular = (word: string) => word.replace(/(ss|ch)es$/, '$1').replace(/(.[^s])s$/, '$1');

export const singularWords = (name: string): string[] => plainWords(name).map(singular);

/** Ways of writing one thing. Nothing here may turn one lift, or one piece of equipment, into another. */
const SPELLINGS: [written: RegExp, standard: string][] = [
  [/\b(db|dumbell|dumb bell)\b/g, 'dumbbell'],
  [/\bbb\b/g, 'barbell'],
  [/\b(kb|kettle bell)\b/g, 'kettlebell'],
  [/\b(bw|body weight)\b/g, 'bodyweight'],
  [/\b(resistance band|banded)\b/g, 'band'],
  [/\bpulley\b/g, 'cable'],
  [/\b(smith|cable) machine\b/g, '$1'],
  [/\b(ez curl bar|ez bar|ezbar)\b/g, 'ez'],
  [/\b(hammer strength|iso lateral)\b/g, 'isolateral'],
  [/\b(pull|push|chin|sit|step|muscle|press) (up|down|over)\b/g, '$1$2'],
  [/\bpressdown\b/g, 'pushdown'],
  [/\b(tricep|tricep rope) pulldown\b/g, '$1 pushdown'],
  [
    /\b(skull|dead|kick|cross|hyper|jack|wood) (crusher|lift|back|over|extension|knife|chop|chopper)\b/g,
    '$1$2',
  ],
  [
    /\b(bench|leg|chest|face|hip|hack|bent|t|pull|bird|dead)(press|pull|thrust|squat|bar|apart|dog|bug)\b/g,
    '$1 $2',
  ],
  [/\bbentover\b/g, 'bent over'],
  [/\bv (bar|handle)\b/g, 'v'],
  [/\bsitting\b/g, 'seated'],
  [/\bext\b/g, 'extension'],
  [/\bpectoral\b/g, 'pec'],
  [/\bpalloff\b/g, 'pallof'],
  [/\b(flye|flie)\b/g, 'fly'],
  [/\bcalve\b/g, 'calf'],
  [/\blegged\b/g, 'leg'],
  [/\bpause\b/g, 'paused'],
  [/\b(abduct|adduct)or\b/g, '$1ion'],
  [/\b(one|1) (arm|leg)\b/g, 'single $2'],
  [/\b(reverse grip|supinated)\b/g, 'underhand'],
  [/\bnarrow\b/g, 'close'],
  [/\brear delt(oid)?\b/g, 'reverse'],
  [/\b(low to high|down to up)\b/g, 'low'],
  [/\b(high to low|up to down)\b/g, 'high'],
  [/\bhamstring curl\b/g, 'leg curl'],
];

const FILLERS = ['the', 'on', 'with', 'and', 'grip'];

/** A word that says nothing beside another: every pulldown is a lat pulldown. */
const IMPLIED: [word: string, beside: string][] = [
  ['bicep', 'curl'],
  ['chest', 'fly'],
  ['lat', 'pulldown'],
  ['flat', 'bench'],
  ['barbell', 'smith'],
];

export function standardWords(name: string): string[] {
  const words = SPELLINGS.reduce(
    (text, [written, standard]) => text.replace(written, standard),
    singularWords(name).join(' '),
  ).split(' ');
  const implied = IMPLIED.filter(([, beside]) => words.includes(beside)).map(([word]) => word);
  return words.filter((word) => word && !FILLERS.includes(word) && !implied.includes(word));
}

/** Equal for names that differ only in word order and spelling. */
export const nameKey = (name: string): string => [...new Set(standardWords(name))].sort().join(' ');
