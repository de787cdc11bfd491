import { memo } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { CountBadge } from './CountBadge';
import { Tap } from './Tap';
import { Text } from './Text';

interface SegmentOption<Value> {
  value: Value;
  label: string;
  badge?: number;
}

interface SegmentProps<Value> extends SegmentOption<Value> {
  isSelected: boolean;
  onChange: (value: Value) => unknown;
}

function Segment<Value>({ value, label, badge = 0, isSelected, onChange }: SegmentProps<Value>) {
  return (
    <Tap
      role="tab"
      label={label}
      aria-selected={isSelected}
      style={styles.segment}
      onPress={() => onChange(value)}
    >
      <View style={[styles.thumb, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'text' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
        <CountBadge count={badge} />
      </View>
    </Tap>
  );
}

// `memo` erases the type parameter, which the assertion restores.
const MemoizedSegment = memo(Segment) as typeof Segment;

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

export function Segments<Value extends string>({ label, options, value, onChange }: SegmentsProps<Value>) {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <MemoizedSegment
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onChange={onChange}
        />
      ))}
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
