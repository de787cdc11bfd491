import { openSteps, plottedSteps, type RecordHistory } from '@rackmates/core/progress/climb';
import { dayOf, type Day } from '@rackmates/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { Sparkline } from '../../../components/charts/Sparkline';
import { Column, Icon, ListRow, Row, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { formatRecord, KIND_NAMES } from '../../../format/records';
import { useExerciseLookup, useUnit } from '../../../hooks/data/account';
import { themedStyles } from '../../../theme';
import { chartPoints } from './chartPoints';

interface RecordRowProps {
  history: RecordHistory;
  today: Day;
  firstOpenDay: Day | null;
}

export function RecordRow({ history, today, firstOpenDay }: RecordRowProps) {
  const { exerciseId, kind, current } = history;
  const navigation = useNavigation();
  const unit = useUnit();
  const { name } = useExerciseLookup()(exerciseId);
  const steps = openSteps(history, firstOpenDay);
  const value = formatRecord(kind, current.value, unit);
  return (
    <ListRow
      title={name}
      label={`${name} record, ${value}`}
      subtitle={`${KIND_NAMES[kind]} · ${formatNearDay(dayOf(current.entry.achievedAt), today)}`}
      onPress={() => navigation.navigate('Record', { exerciseId, kind })}
      trailing={
        <Column style={styles.figure}>
          <Text variant="strong" color="record" tabular>
            {value}
          </Text>
          <Row gap="xs">
            {steps.length < history.steps.length && <Icon name="lock-closed" size={12} color="muted" />}
            <Sparkline points={chartPoints(kind, plottedSteps(steps), unit)} />
          </Row>
        </Column>
      }
    />
  );
}

const styles = themedStyles(() => ({
  figure: { alignItems: 'flex-end' },
}));
