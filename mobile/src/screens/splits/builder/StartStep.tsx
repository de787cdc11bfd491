import { FROM_SCRATCH, STARTERS, type Starter } from '@rackmates/core/splits/starters';
import {
  Card,
  Column,
  Icon,
  IconDisc,
  ListGroup,
  ListRow,
  Pill,
  Row,
  SectionTitle,
  Tap,
  Text,
} from '../../../components/ui';
import { formatCount } from '../../../format/numbers';

function StarterCard({ starter, onPress }: { starter: Starter; onPress: () => void }) {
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

export function StartStep({ onChoose }: { onChoose: (starter: Starter) => void }) {
  return (
    <>
      <SectionTitle title="Pick a starter" detail="You can change all of it" />
      {STARTERS.map((starter) => (
        <StarterCard key={starter.name} starter={starter} onPress={() => onChoose(starter)} />
      ))}
      <ListGroup>
        <ListRow
          title="From scratch"
          subtitle="Your own days and exercises"
          leading={<IconDisc icon="add" color="premiumBright" ground="premiumTint" />}
          onPress={() => onChoose(FROM_SCRATCH)}
        />
      </ListGroup>
    </>
  );
}
