import { plainName } from '../../exercises/nameWords';
import type { Unit } from '../../weights/units';
import type { Source } from './exportFile';

const KG_COLUMN_NAMES = ['weight kg', 'weight kgs', 'kg'];
const LB_COLUMN_NAMES = ['weight lb', 'weight lbs', 'lb', 'lbs'];

/** Each field's column names in the four apps, without case or punctuation. */
const COLUMN_NAMES = {
  workoutNumber: ['workout'],
  date: ['date', 'start time'],
  end: ['end time'],
  duration: ['duration', 'duration sec', 'workout duration'],
  title: ['workout name', 'title'],
  workoutNote: ['workout notes', 'description'],
  exercise: ['exercise name', 'exercise title', 'exercise'],
  muscle: ['category', 'muscle'],
  equipment: ['equipment'],
  load: ['load type'],
  superset: ['superset id', 'superset'],
  order: ['set order', 'set index'],
  label: ['set type'],
  weight: ['weight', ...KG_COLUMN_NAMES, ...LB_COLUMN_NAMES],
  kg: KG_COLUMN_NAMES,
  lb: LB_COLUMN_NAMES,
  assistance: ['assistance'],
  unit: ['weight unit'],
  reps: ['reps'],
  rpe: ['rpe'],
  distance: ['distance', 'distance meters', 'distance km', 'distance miles', 'km', 'mi'],
  seconds: ['seconds', 'duration seconds', 'time'],
  note: ['notes', 'exercise notes', 'comment'],
  startedUtc: ['started utc'],
  finishedUtc: ['finished utc'],
  completedUtc: ['completed utc'],
};

export type Field = keyof typeof COLUMN_NAMES;
export type Columns = Partial<Record<Field, number>>;

/** A table with none of these could mean anything by a row, such as three sets of ten. */
const SIGNATURES: [Source, string[]][] = [
  ['Rackmates', ['assistance', 'load type']],
  ['Hevy', ['exercise title']],
  ['Strong', ['set order']],
  ['FitNotes', ['category', 'distance']],
];

const NEEDED: Field[] = ['date', 'exercise', 'weight', 'reps'];

export function columnsByName(header: string[]) {
  const names = header.map(plainName);
  const [source] = SIGNATURES.find(([, signs]) => signs.every((sign) => names.includes(sign))) ?? [];
  if (!source) return undefined;
  const columns: Columns = Object.fromEntries(
    Object.entries(COLUMN_NAMES)
      .map(([field, known]) => [field, names.findIndex((name) => known.includes(name))] as const)
      .filter(([, column]) => column >= 0),
  );
  return { source, columns, missing: NEEDED.filter((field) => columns[field] === undefined) };
}

/** The unit that a column name or a cell mentions. */
export function unitIn(text: string): Unit | undefined {
  const words = text.normalize('NFKC');
  if (/kg|kilo|кг|公斤|千克/i.test(words)) return 'kg';
  return /lb|pound|фунт|磅/i.test(words) ? 'lb' : undefined;
}
