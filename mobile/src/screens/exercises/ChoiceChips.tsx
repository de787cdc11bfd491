import { Chip } from '../../components/ui';

interface ChoiceChipsProps<Value extends string> {
  options: readonly Value[];
  labels: Record<Value, string>;
  chosen: readonly (Value | null | undefined)[];
  /** Starts each chip's accessible name, where a screen lists the same options twice. */
  namePrefix?: string;
  onPress: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({
  options,
  labels,
  chosen,
  namePrefix = '',
  onPress,
}: ChoiceChipsProps<Value>) {
  return options.map((value) => (
    <Chip
      key={value}
      label={namePrefix + labels[value]}
      title={labels[value]}
      selected={chosen.includes(value)}
      onPress={() => onPress(value)}
    />
  ));
}
