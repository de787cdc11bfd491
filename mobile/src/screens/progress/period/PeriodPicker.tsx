import { EARLIEST_DAY, periodAfter, periodBefore, withEnd } from '@rackmates/core/progress/period';
import type { Period, PeriodKind } from '@rackmates/core/progress/period';
import { dateOf, dayOf, type Day } from '@rackmates/core/time/day';
import { periodTitle } from '../../../components/progress/periodWords';
import { Column, IconButton, Row, Segments, Text, type IconName } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';

const KINDS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
] as const;

interface PeriodPickerProps {
  period: Period;
  today: Day;
  onChoose: (period: Period | PeriodKind) => void;
}

function RangeFields({ period, today, onChoose }: PeriodPickerProps) {
  const { DatePicker } = useServices();
  const field = (end: 'from' | 'to', label: string, earliest: Day) => (
    <Column grow gap="xs">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <DatePicker
        label={label}
        mode="date"
        value={dateOf(period[end])}
        earliest={dateOf(earliest)}
        latest={dateOf(period[end] > today ? period[end] : today)}
        onChange={(date) => onChoose(withEnd(period, end, dayOf(date)))}
      />
    </Column>
  );
  return (
    <Row gap="sm">
      {field('from', 'From', EARLIEST_DAY)}
      {field('to', 'To', period.from)}
    </Row>
  );
}

export function PeriodPicker(props: PeriodPickerProps) {
  const { period, today, onChoose } = props;
  const stepper = (target: Period | null, icon: IconName, label: string) => (
    <IconButton
      label={label}
      icon={icon}
      ground="clear"
      disabled={!target}
      onPress={() => target && onChoose(target)}
    />
  );
  return (
    <Column gap="xs">
      <Segments label="Period" options={KINDS} value={period.kind} onChange={onChoose} />
      <Row>
        {stepper(periodBefore(period), 'chevron-back', 'Previous period')}
        <Text role="heading" aria-live="polite" variant="heading" centered grow>
          {periodTitle(period, today)}
        </Text>
        {stepper(periodAfter(period, today), 'chevron-forward', 'Next period')}
      </Row>
      {period.kind === 'custom' && <RangeFields {...props} />}
    </Column>
  );
}
