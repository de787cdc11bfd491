import { scheduledSessions, scheduleRange, sessionStart } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import type { Day } from '@rackmates/core/time/day';
import { Card, Column, Row, Text } from '../../components/ui';
import { formatDayRange } from '../../format/dates';
import { formatCount } from '../../format/numbers';
import { useServices } from '../../hooks/useServices';
import { SchedulePreview } from './SchedulePreview';

interface ScheduleCardProps {
  split: Split;
  today: Day;
  onTimeChange: (timeOfDay: number) => void;
}

export function ScheduleCard({ split, today, onTimeChange }: ScheduleCardProps) {
  const { DatePicker } = useServices();
  const range = scheduleRange(split);
  if (!range) return null;
  const sessions = scheduledSessions(split);
  return (
    <Card gap="md">
      <Row spread wrap gap="sm">
        <Column>
          <Text role="heading" variant="heading">
            {formatCount(sessions.length, 'session')}
          </Text>
          <Text variant="secondary" color="muted">
            {formatDayRange(range)}
          </Text>
        </Column>
        <DatePicker
          label="Time of day"
          mode="time"
          value={new Date(sessionStart(today, split.timeOfDay))}
          onChange={(time) => onTimeChange(time.getHours() * 60 + time.getMinutes())}
        />
      </Row>
      <SchedulePreview range={range} sessions={sessions} today={today} />
    </Card>
  );
}
