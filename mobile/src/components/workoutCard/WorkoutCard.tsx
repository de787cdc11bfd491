import type { Unit } from '@rackmates/core/weights/units';
import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import type { ReactNode } from 'react';
import { formatDuration } from '../../format/durations';
import { formatCount } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { space, themedStyles } from '../../theme';
import { Card, Column, Icon, RecordPill, Row, Text, type IconName } from '../ui';

interface WorkoutCardProps {
  workout: Pick<WorkoutDigest, 'name' | 'durationMs' | 'volumeKg' | 'sets' | 'prs'>;
  unit: Unit;
  subtitle: string;
  /** Goes under the figures. */
  children?: ReactNode;
}

function Figure({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row style={styles.figure}>
      <Icon name={icon} size={15} color="onLogged" />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

/** A finished workout and its figures, on Log and in a rivalry's chat. */
export function WorkoutCard({ workout, unit, subtitle, children }: WorkoutCardProps) {
  return (
    <Card tone="logged" style={styles.card}>
      <Row gap="sm">
        <Column grow>
          <Text variant="cardTitle" numberOfLines={1}>
            {workout.name}
          </Text>
          <Text variant="secondary" color="onLogged">
            {subtitle}
          </Text>
        </Column>
        {workout.prs > 0 && <RecordPill text={formatCount(workout.prs, 'PR')} />}
      </Row>
      <Row wrap style={styles.figures}>
        {workout.durationMs > 0 && <Figure icon="time-outline" text={formatDuration(workout.durationMs)} />}
        <Figure icon="barbell-outline" text={formatWeight(workout.volumeKg, unit)} />
        <Figure icon="layers-outline" text={formatCount(workout.sets, 'set')} />
      </Row>
      {children}
    </Card>
  );
}

const styles = themedStyles(() => ({
  card: { gap: 6 },
  figures: { columnGap: 14, rowGap: space.xs },
  figure: { gap: 5 },
}));
