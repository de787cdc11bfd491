import { EQUIPMENT, MUSCLES } from '@rackmates/core/exercises/exercise';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { PickerFilter } from '@rackmates/core/exercises/pickerSections';
import { ChipStrip, Column } from '../../components/ui';
import { ChoiceChips } from './ChoiceChips';

interface FilterChipsProps {
  filter: PickerFilter;
  onChange: (filter: PickerFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const toggle = <Key extends keyof PickerFilter>(key: Key, value: PickerFilter[Key]) =>
    onChange({ ...filter, [key]: filter[key] === value ? null : value });
  return (
    <Column>
      <ChipStrip>
        <ChoiceChips
          options={MUSCLES}
          labels={MUSCLE_LABELS}
          chosen={[filter.muscle]}
          onPress={(muscle) => toggle('muscle', muscle)}
        />
      </ChipStrip>
      <ChipStrip>
        <ChoiceChips
          options={EQUIPMENT}
          labels={EQUIPMENT_LABELS}
          chosen={[filter.equipment]}
          onPress={(equipment) => toggle('equipment', equipment)}
        />
      </ChipStrip>
    </Column>
  );
}
