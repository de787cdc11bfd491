import type { Typo } from '@rackmates/core/import/plan/typos';
import type { Unit } from '@rackmates/core/weights/units';
import { SwitchRow } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { FoldedList } from './FoldedList';

function wordTypo({ lift: { weightKg, reps }, bests }: Typo, unit: Unit) {
  if (weightKg === 0) return { lift: formatCount(reps, 'rep'), before: `best until then ${bests.max_reps}` };
  return {
    lift: `${formatWeight(weightKg, unit)} × ${reps}`,
    before:
      bests.max_weight === undefined
        ? 'your first set of it'
        : `heaviest until then ${formatWeight(bests.max_weight, unit)}`,
  };
}

interface TypoListProps {
  typos: Typo[];
  confirmedRows: number[];
  onChange: (confirmedRows: number[]) => void;
}

export function TypoList({ typos, confirmedRows, onChange }: TypoListProps) {
  const unit = useUnit();
  return (
    <FoldedList
      title="Possible typos"
      detail={formatCount(typos.length, 'set')}
      explanation="Records are permanent, so these come in without one. Switch on any that you really lifted."
      items={typos}
      renderRow={(typo) => {
        const { lift, before } = wordTypo(typo, unit);
        return (
          <SwitchRow
            key={typo.row}
            title={`${lift} · ${typo.exercise.name}`}
            subtitle={`${formatDay(typo.day, 'fullDate')} · ${before}`}
            on={confirmedRows.includes(typo.row)}
            onChange={(on) =>
              onChange(on ? [...confirmedRows, typo.row] : confirmedRows.filter((row) => row !== typo.row))
            }
          />
        );
      }}
    />
  );
}
