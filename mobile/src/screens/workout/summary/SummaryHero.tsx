import { mondayOf } from '@rackmates/core/time/day';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear, Column, Gradient, IconDisc, Text } from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { formatOrdinal } from '../../../format/numbers';
import { useDigests } from '../../../hooks/data/digests';
import { column, radius, space, themedStyles } from '../../../theme';
import { WorkoutFigures } from '../WorkoutFigures';

export function SummaryHero({ digest }: { digest: WorkoutDigest }) {
  const { name, day, startedAt } = digest;
  const week = useDigests({ from: mondayOf(day), to: day }).data;
  const place = week && week.filter((other) => other.startedAt < startedAt).length + 1;
  return (
    <Gradient tone="logged" style={[styles.hero, { paddingTop: useSafeAreaInsets().top + space.xl }]}>
      <Column centered gap="lg" style={styles.content}>
        <Column centered gap="xs">
          <Appear from="small" style={styles.disc}>
            <IconDisc icon="checkmark" color="onLight" ground="gain" size={64} />
          </Appear>
          <Text role="heading" variant="title" centered>
            {name}, done
          </Text>
          <Text variant="secondary" color="onLogged" centered>
            {formatDay(day)}
            {place !== undefined && ` · your ${formatOrdinal(place)} workout this week`}
          </Text>
        </Column>
        <WorkoutFigures digest={digest} />
      </Column>
    </Gradient>
  );
}

const styles = themedStyles(() => ({
  hero: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
  content: { ...column, paddingHorizontal: space.lg, paddingBottom: space.lg },
  disc: { marginBottom: space.sm },
}));
