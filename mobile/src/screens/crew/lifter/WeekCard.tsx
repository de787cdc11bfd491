import type { FriendFigures } from '@rackmates/core/crew/contract';
import { shiftDay, type Day } from '@rackmates/core/time/day';
import { Card, Column, IconDisc, Row, Text } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { formatNumber } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column>
      <Text variant="cardTitle">{value}</Text>
      <Text variant="secondary" color="onLogged">
        {label}
      </Text>
    </Column>
  );
}

function DayMark({ day, trained }: { day: Day; trained: boolean }) {
  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatDay(day, 'weekday')}, ${trained ? 'trained' : 'no workout'}`}
      centered
      gap="xs"
    >
      <IconDisc
        icon="checkmark"
        size={30}
        color={trained ? 'onLight' : 'clear'}
        ground={trained ? 'gain' : 'shade'}
      />
      <Text variant="caption" color="onLogged">
        {formatDay(day, 'weekdayLetter')}
      </Text>
    </Column>
  );
}

export function WeekCard({ week }: { week: FriendFigures['week'] }) {
  const unit = useUnit();
  const days = Array.from({ length: 7 }, (_, index) => shiftDay(week.monday, index));
  return (
    <Card tone="logged" gap="md">
      <Text role="heading" variant="overline" color="onLogged">
        This week
      </Text>
      <Row spread wrap gap="md">
        <Figure value={formatNumber(week.workouts)} label={week.workouts === 1 ? 'Workout' : 'Workouts'} />
        <Figure value={formatWeight(week.volumeKg, unit)} label="Volume" />
        <Figure value={formatNumber(week.xp)} label="XP earned" />
      </Row>
      <Row spread>
        {days.map((day) => (
          <DayMark key={day} day={day} trained={week.trainedDays.includes(day)} />
        ))}
      </Row>
    </Card>
  );
}
