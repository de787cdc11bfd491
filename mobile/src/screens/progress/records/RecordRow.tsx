import { openSteps, type RecordHistory } from '@rackmates/core/progress/climb';
import { dayOf, type Day } from '@rackmates/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { Sparkline } from '../../../components/charts/Sparkline';
import { Column, Icon, ListRow, Row, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { useExerciseLookup, useUnit } from '../../../hooks/data/account';
import { usePremium } from '../../../hooks/premium/usePremium';
import { themedStyles } from '../../../theme';
import { chartPoints, formatRecord, KIND_NAMES } from './recordWords';

export function RecordRow({ history, today }: { history: RecordHistory; today: Day }) {
  const { exerciseId, kind, current } = history;
  const navigation = useNavigation();
  const unit = useUnit();
  const { name } = useExerciseLookup()(exerciseId);
  const steps = openSteps(history, usePremium().firstOpenDay);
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
            <Sparkline points={chartPoints(kind, steps, unit)} />
          </Row>
        </Column>
      }
    />
  );
}

const styles = themedStyles(() => ({
  figure: { alignItems: 'flex-end' },
}));
