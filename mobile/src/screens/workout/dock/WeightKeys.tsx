import type { Load } from '@rackmates/core/prediction/situation';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui';
import { formatLoad } from '../../../format/sets';
import { useUnit } from '../../../hooks/data/account';
import { Key } from '../keypad/Key';
import { keyRows } from '../keypad/Tray';

interface WeightKeysProps {
  loads: Load[];
  chosen: Load | null;
  onChoose: (filled: { load: Load }) => void;
  onType: () => void;
}

type WeightKeyProps = Load & Pick<WeightKeysProps, 'onChoose'> & { unit: Unit; isChosen: boolean };

const WeightKey = memo(function WeightKey({ unit, isChosen, onChoose, ...load }: WeightKeyProps) {
  const text = formatLoad(load, unit);
  return (
    <Key
      small
      look={isChosen ? 'chosen' : 'outlined'}
      label={`Weight ${text} ${unit}`}
      text={text}
      aria-pressed={isChosen}
      accessibilityState={{ selected: isChosen }}
      onPress={() => onChoose({ load })}
    />
  );
});

const KeypadKey = memo(function KeypadKey({ onPress }: { onPress: () => void }) {
  return (
    <Key look="outlined" label="Open keypad" onPress={onPress}>
      <Icon name="keypad" size={18} />
    </Key>
  );
});

export function WeightKeys({ loads, chosen, onChoose, onType }: WeightKeysProps) {
  const unit = useUnit();
  return (
    <View style={keyRows.row}>
      {loads.map((load, place) => (
        <WeightKey key={place} {...load} unit={unit} isChosen={load.kg === chosen?.kg} onChoose={onChoose} />
      ))}
      <KeypadKey onPress={onType} />
    </View>
  );
}
