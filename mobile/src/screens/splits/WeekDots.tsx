import { WEEKDAYS } from '@rackmates/core/splits/building';
import type { SplitDay } from '@rackmates/core/splits/split';
import { View } from 'react-native';
import { weekdayName } from '../../components/splits/splitWords';
import { Column, Row, Text } from '../../components/ui';
import { radius, themedStyles } from '../../theme';

interface WeekDotsProps {
  days: readonly SplitDay[];
  /** On a slate card instead of a violet one. */
  plain?: boolean;
}

const LETTERS_UNDER_A_DOT = 6;

const shortName = (name: string) => (name.length > LETTERS_UNDER_A_DOT ? name.split(/[\s,/]/)[0] : name);

export function WeekDots({ days, plain }: WeekDotsProps) {
  const summary = days.map((day) => `${weekdayName(day.weekday)}: ${day.name}`).join(', ');
  return (
    <Row accessible role="img" aria-label={summary} style={styles.week}>
      {WEEKDAYS.map((weekday) => {
        const day = days.find((candidate) => candidate.weekday === weekday);
        return (
          <Column key={weekday} grow gap="xs" style={styles.day}>
            <View style={[styles.dot, day && (plain ? styles.violet : styles.white)]}>
              <Text
                variant="label"
                color={day && !plain ? 'premium' : 'onPremium'}
                maxFontSizeMultiplier={1.2}
              >
                {weekdayName(weekday, 'weekdayLetter')}
              </Text>
            </View>
            <Text
              variant="caption"
              color="onPremium"
              centered
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.name}
            >
              {day && shortName(day.name)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  week: { alignItems: 'flex-start', marginHorizontal: -6 },
  day: { alignItems: 'center' },
  dot: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.shade,
  },
  white: { backgroundColor: palette.text },
  violet: { backgroundColor: palette.premium },
  name: { alignSelf: 'stretch', paddingHorizontal: 1 },
}));
