import { gainsOf, type Gain } from '@rackmates/core/records/gains';
import { Card, Column, ErrorState, IconDisc, Row, Skeleton, Text } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { formatKinds, formatRecord, formatRise } from '../../../format/records';
import { useExerciseLookup, useUnit } from '../../../hooks/data/account';
import { useRecordEntries } from '../../../hooks/data/records';
import { themedStyles } from '../../../theme';

function GainRow({ gain }: { gain: Gain }) {
  const unit = useUnit();
  const { name } = useExerciseLookup()(gain.exerciseId);
  return (
    <Row accessible gap="md">
      <IconDisc icon="trophy" color="record" ground="recordTint" />
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="muted">
          {formatKinds(gain)}
        </Text>
      </Column>
      <Column style={styles.figures}>
        <Text variant="strong">{formatRecord(gain.kind, gain.value, unit)}</Text>
        <Text variant="caption" color="gain">
          {formatRise(gain, unit)}
        </Text>
      </Column>
    </Row>
  );
}

export function RecordsCard({ setIds }: { setIds: string[] }) {
  const { data: entries, error, retry } = useRecordEntries();
  if (error) return <ErrorState title="Couldn’t read your records" error={error} onRetry={retry} />;
  if (!entries) return <Skeleton count={1} />;
  return (
    <Card gap="md">
      <Text role="heading" variant="overline" color="muted">
        {formatCount(setIds.length, 'personal record')}
      </Text>
      {gainsOf(setIds, entries).map((gain) => (
        <GainRow key={gain.setId} gain={gain} />
      ))}
    </Card>
  );
}

const styles = themedStyles(() => ({
  figures: { alignItems: 'flex-end', gap: 2 },
}));
