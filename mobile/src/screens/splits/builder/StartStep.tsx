import { FROM_SCRATCH, STARTERS, type Starter } from '@rackmates/core/splits/starters';
import { IconDisc, ListGroup, ListRow, SectionTitle } from '../../../components/ui';
import { StarterCard } from '../StarterCard';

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
