import type { ReactNode } from 'react';
import { RestoreProgress } from '../../../components/sync/RestoreProgress';
import {
  Button,
  Column,
  Glow,
  Header,
  ListGroup,
  ListRow,
  Notice,
  Perk,
  Screen,
  Scroll,
  SectionTitle,
  Text,
} from '../../../components/ui';
import { useSyncStatus } from '../../../hooks/data/sync';
import { space, themedStyles } from '../../../theme';

const WAYS_TO_EXPORT = {
  Strong: 'Settings, then Export Workouts',
  Hevy: 'Settings, then Export & Import Data',
  FitNotes: 'Settings, then Spreadsheet Export',
};

interface StartStepProps {
  problem: string | undefined;
  progress: ReactNode;
  onChoose: () => unknown;
}

export function StartStep({ problem, progress, onChoose }: StartStepProps) {
  // Until the account's history is all here, a workout that it already has could not be told from a new one.
  const isRestoring = useSyncStatus().restoring !== null;
  const footer = progress ?? (
    <>
      {problem !== undefined && <Notice kind="error" message={problem} />}
      <Button icon="document-text" label="Choose file" disabled={isRestoring} onPress={onChoose} />
    </>
  );
  return (
    <Screen header={<Header title="Import" />} backdrop={<Glow tone="logged" />} footer={footer}>
      <Scroll>
        <RestoreProgress />
        <Column gap="xs">
          <Text role="heading" variant="title">
            Bring your history
          </Text>
          <Text color="soft">From Strong, Hevy, FitNotes or Rackmates.</Text>
        </Column>
        <Column gap="lg" style={styles.perks}>
          <Perk
            icon="flash"
            color="link"
            title="Ready from the first set"
            detail="Your weights and reps are filled in"
          />
          <Perk
            icon="trophy"
            color="record"
            title="Records at their own dates"
            detail="No XP, and nobody is notified"
          />
          <Perk
            icon="eye"
            color="gain"
            title="You check it first"
            detail="Nothing is saved until you confirm"
          />
        </Column>
        <SectionTitle title="Where to get your CSV file" />
        <ListGroup>
          {Object.entries(WAYS_TO_EXPORT).map(([app, way]) => (
            <ListRow key={app} title={app} subtitle={way} />
          ))}
        </ListGroup>
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  perks: { paddingVertical: space.md },
}));
