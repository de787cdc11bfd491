import type { Board } from '@rackmates/core/board/contract';
import { shiftDay, type Day } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useEffect, useEffectEvent } from 'react';
import { formatTimeLeft } from '../../../components/compete/raceWords';
import { Column, IconButton, Row, Text } from '../../../components/ui';
import { formatDayRange } from '../../../format/dates';
import { useNow } from '../../../hooks/useNow';
import { column, space, themedStyles } from '../../../theme';

interface WeekPagerProps {
  current: Board;
  week: Day;
  onChange: (week: Day) => void;
  onWeekOver: () => void;
}

export function WeekPager({ current, week, onChange, onWeekOver }: WeekPagerProps) {
  const timeLeft = current.endsAt - useNow(MINUTE);
  const reportWeekOver = useEffectEvent(onWeekOver);
  useEffect(() => {
    if (timeLeft <= 0) reportWeekOver();
  }, [timeLeft]);

  return (
    <Row gap="sm" style={styles.pager}>
      <Column grow>
        <Text role="heading" variant="heading">
          {formatDayRange({ from: week, to: shiftDay(week, 6) })}
        </Text>
        <Text variant="secondary" color="muted">
          {week === current.week ? formatTimeLeft(timeLeft) : 'Final places'}
        </Text>
      </Column>
      <IconButton
        label="Earlier week"
        icon="chevron-back"
        disabled={week <= current.firstWeek}
        onPress={() => onChange(shiftDay(week, -7))}
      />
      <IconButton
        label="Later week"
        icon="chevron-forward"
        disabled={week >= current.week}
        onPress={() => onChange(shiftDay(week, 7))}
      />
    </Row>
  );
}

const styles = themedStyles(() => ({
  pager: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
