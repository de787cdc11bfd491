import type { SplitDay } from '@rackmates/core/splits/split';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { weekdayName } from '../../components/splits/splitWords';
import { Column, Row, Text } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { radius, space, themedStyles } from '../../theme';

export function DayHeading({ day, children }: { day: SplitDay; children?: ReactNode }) {
  return (
    <Row gap="md">
      <View style={styles.weekday}>
        <Text variant="overline" color="onPremium">
          {weekdayName(day.weekday, 'shortWeekday')}
        </Text>
      </View>
      <Column grow>
        <Text role="heading" variant="heading" numberOfLines={3}>
          {day.name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatCount(day.exerciseIds.length, 'exercise')}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  weekday: {
    minWidth: 46,
    minHeight: 46,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: palette.premiumTint,
  },
}));
