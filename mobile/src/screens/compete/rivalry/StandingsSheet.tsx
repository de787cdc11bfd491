import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { formatPeople } from '../../../components/compete/raceWords';
import { Column, Row, Sheet, Text } from '../../../components/ui';
import { Faces } from '../Faces';
import { METRIC_LOOKS } from '../metrics';
import { Standings } from './Standings';

export function StandingsSheet({ rivalry, onClose }: { rivalry: Rivalry; onClose: () => void }) {
  const { invited, metric } = rivalry;
  const names = invited.map(({ displayName }) => displayName);
  return (
    <Sheet title="Standings" subtitle={METRIC_LOOKS[metric].rule} onClose={onClose}>
      <Column gap="md">
        <Standings rivalry={rivalry} />
        {invited.length > 0 && (
          <Row gap="sm">
            <Faces lifters={invited} />
            <Text variant="secondary" color="muted" grow>
              Yet to answer: {formatPeople(names, Infinity)}
            </Text>
          </Row>
        )}
      </Column>
    </Sheet>
  );
}
