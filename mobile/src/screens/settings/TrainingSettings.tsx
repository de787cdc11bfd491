import { FREE_CUSTOM_EXERCISES, takesCustomSlot } from '@rackmates/core/premium/gates';
import { MAX_REST_SECONDS, REST_STEP_SECONDS } from '@rackmates/core/users/preferences';
import { UNITS } from '@rackmates/core/weights/units';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ListRow, Segments, Stepper, SwitchRow } from '../../components/ui';
import { formatClock } from '../../format/durations';
import { formatNumber } from '../../format/numbers';
import { useCustomExercises } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useCalendarSwitch } from '../../hooks/splits/useCalendarSwitch';
import { themedStyles } from '../../theme';
import { SettingsGroup } from './SettingsGroup';
import { usePreference } from './usePreference';

const UNIT_OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export function TrainingSettings() {
  const navigation = useNavigation();
  const [unit, setUnit] = usePreference('unit');
  const [restSeconds, setRestSeconds] = usePreference('restSeconds');
  const [restSound, setRestSound] = usePreference('restSound');
  const [{ bar }] = usePreference(`${unit}Bar`);
  const [calendarSync] = usePreference('calendarSync');
  const switchCalendar = useCalendarSwitch();
  const { isPremium } = usePremium();
  const customCount = useCustomExercises().filter(takesCustomSlot).length;
  const showsLimit = !isPremium && customCount <= FREE_CUSTOM_EXERCISES;

  return (
    <SettingsGroup title="Training">
      <ListRow
        icon="scale"
        title="Units"
        trailing={
          <View style={styles.units}>
            <Segments label="Units" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
          </View>
        }
      />
      <ListRow
        icon="timer"
        title="Default rest"
        trailing={
          <Stepper
            label="rest"
            value={restSeconds}
            min={REST_STEP_SECONDS}
            max={MAX_REST_SECONDS}
            step={REST_STEP_SECONDS}
            format={formatClock}
            onChange={setRestSeconds}
          />
        }
      />
      <SwitchRow
        icon="volume-high"
        title="Rest sound"
        subtitle="A chime when rest is over"
        on={restSound}
        onChange={setRestSound}
      />
      <ListRow
        icon="disc"
        title="Bar and plates"
        value={`${formatNumber(bar)} ${unit}`}
        onPress={() => navigation.navigate('BarAndPlates')}
      />
      <ListRow
        icon="barbell"
        title="Custom exercises"
        value={showsLimit ? `${customCount} of ${FREE_CUSTOM_EXERCISES}` : formatNumber(customCount)}
        onPress={() => navigation.navigate('CustomExercises')}
      />
      <SwitchRow
        icon="calendar"
        title="Calendar sync"
        subtitle="Your split’s sessions as events"
        on={calendarSync}
        onChange={switchCalendar}
      />
    </SettingsGroup>
  );
}

const styles = themedStyles(() => ({
  units: { width: 144 },
}));
