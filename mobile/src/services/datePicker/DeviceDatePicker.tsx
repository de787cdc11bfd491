import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayOf } from '@rackmates/core/time/day';
import { Platform, Pressable, Text } from 'react-native';
import { formatDay, formatTime } from '../../format/dates';
import { palette, radius, space, themedStyles, TOUCH_TARGET, typeScale } from '../../theme';
import type { DatePickerProps } from './datePicker';

export function DeviceDatePicker({ label, mode, value, earliest, latest, onChange }: DatePickerProps) {
  const options = {
    mode,
    value,
    minimumDate: earliest,
    maximumDate: latest,
    onValueChange: (_event: unknown, picked: Date) => onChange(picked),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        aria-label={label}
        display="compact"
        themeVariant="dark"
        accentColor={palette.link}
        {...options}
      />
    );
  }
  // Android's picker is a dialog with no control of its own.
  const shown = mode === 'date' ? formatDay(dayOf(value), 'fullDate') : formatTime(value.getTime());
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      android_ripple={{ color: palette.veil }}
      style={styles.control}
      onPress={() => DateTimePickerAndroid.open(options)}
    >
      <Text style={styles.value}>{shown}</Text>
    </Pressable>
  );
}

const styles = themedStyles((palette) => ({
  control: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.field,
  },
  value: { ...typeScale.strong, color: palette.text },
}));
