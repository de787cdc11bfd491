import type { Starter } from '@rackmates/core/splits/starters';
import { Card, Column, Icon, Pill, Row, Tap, Text } from '../../components/ui';
import { formatCount } from '../../format/numbers';

export function StarterCard({ starter, onPress }: { starter: Starter; onPress: () => unknown }) {
  const exercises = starter.rotation.flatMap((day) => day.exerciseIds).length;
  const summary = `${formatCount(starter.daysPerWeek, 'day')} a week · ${formatCount(exercises, 'exercise')}`;
  return (
    <Tap label={starter.name} accessibilityHint={summary} onPress={onPress}>
      <Card gap="md">
        <Row gap="sm">
          <Column grow>
            <Text variant="cardTitle">{starter.name}</Text>
            <Text variant="secondary" color="muted">
              {summary}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </Row>
        <Row wrap gap="sm">
          {starter.rotation.map(({ name }) => (
            <Pill key={name} text={name} ground="premiumTint" color="onPremium" />
          ))}
        </Row>
      </Card>
    </Tap>
  );
}
