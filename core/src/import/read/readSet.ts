import { fromKg, toKg, type Unit } from '../../weights/units';
import { MAX_REPS, MAX_WEIGHT_KG, MIN_REPS, type SetLabel } from '../../workouts/workout';
import { unitIn } from './columns';
import { UnreadableExport, type FileExercise, type FileSet, type SkipReason } from './exportFile';
import type { Sheet } from './sheet';
import type { Row } from './table';

const MAX_RPE = 10;
const WEIGHT_FIELDS = ['weight', 'kg', 'lb'] as const;

const LABELS: [SetLabel, RegExp][] = [
  ['warmup', /^(w\b|warm)/i],
  ['drop', /^(d\b|drop)/i],
  ['failure', /^(f\b|fail)/i],
];

function labelOf(sheet: Sheet, row: Row): SetLabel | null {
  const written = (sheet.cell(row, 'label') || sheet.cell(row, 'order')).normalize('NFKC');
  return LABELS.find(([, spelling]) => spelling.test(written))?.[0] ?? null;
}

/** A file with both a kg and a lb column may fill only one of them in a row. */
function findWeightField(sheet: Sheet, row: Row) {
  return WEIGHT_FIELDS.find((field) => sheet.cell(row, field) !== '') ?? 'weight';
}

/** The unit that the file gives for this row's weight, if it gives one. */
export function namedUnit(sheet: Sheet, row: Row): Unit | undefined {
  const weightField = findWeightField(sheet, row);
  if (weightField !== 'weight') return weightField;
  const written = sheet.cell(row, 'unit');
  const weight = sheet.cell(row, 'weight');
  const unit =
    (/\D$/.test(weight) ? unitIn(weight) : undefined) ??
    (written === '' ? sheet.layout.unit : unitIn(written));
  if (unit || written === '') return unit;
  throw new UnreadableExport(
    `The unit “${written.slice(0, 20)}” in row ${row.number} is neither kg nor lb. Change it to one of them.`,
  );
}

const hasTwoDecimalsAtMost = (value: number) => Math.abs(value * 100 - Math.round(value * 100)) < 0.01;

/** Strong on Android exports 42.5 lb as 19.27767573 kg. Returns the unit in which `weight` is a typed number. */
function inferTypedUnit(weight: number, fileUnit: Unit): Unit {
  if (hasTwoDecimalsAtMost(weight)) return fileUnit;
  const otherUnit = fileUnit === 'kg' ? 'lb' : 'kg';
  return hasTwoDecimalsAtMost(fromKg(toKg(weight, fileUnit), otherUnit)) ? otherUnit : fileUnit;
}

function whyNoReps(sheet: Sheet, row: Row): SkipReason {
  if (/^\D{2,}$/.test(sheet.cell(row, 'order')) && !labelOf(sheet, row)) return 'notASet';
  return /[1-9]/.test(sheet.cell(row, 'distance') + sheet.cell(row, 'seconds')) ? 'timed' : 'noReps';
}

/** The set in a row, or why it holds none that can be kept. */
export function readSet(
  sheet: Sheet,
  row: Row,
  exercise: FileExercise,
  unnamedUnit: Unit,
): FileSet | SkipReason {
  const reps = sheet.number(row, 'reps');
  if (reps === 0) return whyNoReps(sheet, row);
  const [weight, assistance] = [
    sheet.number(row, findWeightField(sheet, row)),
    sheet.number(row, 'assistance'),
  ];
  if (Number.isNaN(reps + weight + assistance)) return 'number';
  if (!Number.isInteger(reps) || reps < MIN_REPS || reps > MAX_REPS) return 'reps';

  const fileUnit = namedUnit(sheet, row) ?? unnamedUnit;
  const typedIn = sheet.layout.source === 'Rackmates' ? fileUnit : inferTypedUnit(weight, fileUnit);
  const [weightKg, assistKg] = [toKg(weight, fileUnit), toKg(assistance, fileUnit)];
  if (Math.min(weightKg, assistKg) < 0 || Math.max(weightKg, assistKg) > MAX_WEIGHT_KG) return 'weight';

  const rpe = sheet.number(row, 'rpe');
  const superset = /^\d{1,9}/.exec(sheet.cell(row, 'superset'));
  return {
    row: row.number,
    exercise,
    block: 0,
    superset: superset && Number(superset[0]),
    reps,
    weightKg,
    assistKg: weightKg === 0 && sheet.cell(row, 'assistance') !== '' ? assistKg : null,
    typedIn,
    completedAt: sheet.utc(row, 'completedUtc') ?? null,
    label: labelOf(sheet, row),
    rpe: rpe > 0 && rpe <= MAX_RPE ? rpe : null,
    note: sheet.text(row, 'note'),
  };
}
