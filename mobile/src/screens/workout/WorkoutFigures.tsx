import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { Column, Row, Text } from '../../components/ui';
import { formatDuration } from '../../format/durations';
import { formatNumber } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { useUnit } from '../../hooks/data/account';
import { space, themedStyles } from '../../theme';

function Figure({ name, value }: { name: string; value: string }) {
  return (
    <Column accessible centered>
      <Text variant="figure">{value}</Text>
      <Text variant="secondary" color="onLogged">
        {name}
      </Text>
    </Column>
  );
}

/** For a green header. Some imported workouts have no duration. */
export function WorkoutFigures({ digest }: { digest: WorkoutDigest }) {
  const unit = useUnit();
  return (
    <Row wrap style={styles.figures}>
      {digest.durationMs > 0 && <Figure name="Duration" value={formatDuration(digest.durationMs)} />}
      <Figure name="Volume" value={formatWeight(digest.volumeKg, unit)} />
      <Figure name={digest.sets === 1 ? 'Set' : 'Sets'} value={formatNumber(digest.sets)} />
    </Row>
  );
}

const styles = themedStyles(() => ({
  figures: { alignSelf: 'stretch', justifyContent: 'space-around', columnGap: space.md, rowGap: space.xs },
}));
