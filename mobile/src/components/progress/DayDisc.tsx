import type { Day } from '@rackmates/core/time/day';
import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

interface DayDiscProps {
  day: Day;
  today: boolean;
  state: 'rest' | 'planned' | 'trained' | 'locked';
  /** Drawn in place of the day's number. */
  icon?: IconName;
}

export function DayDisc({ day, today, state, icon }: DayDiscProps) {
  const ink = today || state === 'trained' ? 'text' : 'muted';
  const ring = today && (state === 'planned' ? styles.plannedToday : styles.today);
  return (
    <View style={[styles.disc, state !== 'rest' && styles[state], ring]}>
      {icon ? (
        <Icon name={icon} size={state === 'locked' ? 14 : 20} color={ink} />
      ) : (
        <Text variant="label" color={ink} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(-2))}
        </Text>
      )}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  trained: { backgroundColor: palette.doneDeep },
  locked: { backgroundColor: palette.track },
  planned: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.premiumBright },
  today: { borderWidth: 2, borderColor: palette.link },
  plannedToday: { borderWidth: 2, borderStyle: 'solid' },
}));
