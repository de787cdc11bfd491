import { scheduleStatus } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import type { Day } from '@rackmates/core/time/day';
import { describeSchedule } from '../../components/splits/splitWords';
import { Card, Column, Icon, Pill, Row, Tap, Text } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { WeekDots } from './WeekDots';

interface SplitCardProps {
  split: Split;
  isActive: boolean;
  today: Day;
  onPress: () => void;
}

export function summariseSplit(split: Split, isActive: boolean, today: Day): string {
  const state = isActive ? describeSchedule(scheduleStatus(split, today)) : 'not active';
  return `${formatCount(split.days.length, 'day')} a week · ${state}`;
}

export function SplitCard({ split, isActive, today, onPress }: SplitCardProps) {
  const summary = summariseSplit(split, isActive, today);
  return (
    <Tap label={split.name} accessibilityHint={summary} onPress={onPress}>
      <Card tone={isActive ? 'premium' : undefined} gap="md">
        <Column>
          <Row gap="sm">
            <Text variant="cardTitle" grow numberOfLines={2}>
              {split.name}
            </Text>
            {isActive && <Pill text="Active" icon="checkmark" ground="shade" />}
            <Icon name="chevron-forward" size={18} />
          </Row>
          <Text variant="secondary" color={isActive ? 'onPremium' : 'muted'}>
            {summary}
          </Text>
        </Column>
        <WeekDots days={split.days} plain={!isActive} />
      </Card>
    </Tap>
  );
}
