import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui';
import { themedStyles } from '../../../theme';
import { Key, type KeyLook } from '../keypad/Key';
import { keyRows } from '../keypad/Tray';
import type { RepTap } from './useDockCommands';

interface RepKeysProps {
  counts: number[];
  gold: number[];
  /** The current row's reps. */
  held: number | null;
  isArmed: boolean;
  onTap: (tap: RepTap) => void;
}

type RepKeyProps = RepTap & Pick<RepKeysProps, 'onTap'> & { look: KeyLook };

const GOLD_HINT = 'Beats your record. The first tap fills the row, and the second logs it.';

const RepKey = memo(function RepKey({ look, onTap, ...tap }: RepKeyProps) {
  return (
    <Key
      look={look}
      label={`Log ${tap.reps} reps`}
      accessibilityHint={tap.isGold ? GOLD_HINT : undefined}
      text={String(tap.reps)}
      onPress={() => onTap(tap)}
    >
      {tap.isGold && (
        <View style={styles.trophy}>
          <Icon name="trophy" size={10} color={look === 'goldArmed' ? 'onLight' : 'record'} />
        </View>
      )}
    </Key>
  );
});

export function RepKeys({ counts, gold, held, isArmed, onTap }: RepKeysProps) {
  function lookOf(reps: number): KeyLook {
    if (!gold.includes(reps)) return reps === held ? 'primary' : 'plain';
    if (reps !== held) return 'gold';
    return isArmed ? 'goldArmed' : 'goldHeld';
  }
  const keys = counts.map((reps, place) => (
    <RepKey
      key={place}
      place={place}
      reps={reps}
      isGold={gold.includes(reps)}
      look={lookOf(reps)}
      onTap={onTap}
    />
  ));
  return (
    <View style={keyRows.grid}>
      <View style={keyRows.row}>{keys.slice(0, keys.length / 2)}</View>
      <View style={keyRows.row}>{keys.slice(keys.length / 2)}</View>
    </View>
  );
}

const styles = themedStyles(() => ({
  trophy: { position: 'absolute', top: 2, right: 3 },
}));
