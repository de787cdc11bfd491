import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { CountBadge } from './CountBadge';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; badge?: number }[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.thumb, selected && styles.selected]}>
              <Text
                variant="label"
                color={selected ? 'text' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
              <CountBadge count={option.badge ?? 0} />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.track,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingVertical: space.xs,
  },
  thumb: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
  selected: { backgroundColor: palette.action },
}));
