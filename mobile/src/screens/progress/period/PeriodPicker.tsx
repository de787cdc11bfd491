import { EARLIEST_DAY, periodAfter, periodBefore, withEnd } from '@rackmates/core/progress/period';
import type { Period, PeriodKind } from '@rackmates/core/progress/period';
import { dateOf, dayOf, type Day } from '@rackmates/core/time/day';
import { memo } from 'react';
import { periodTitle } from '../../../components/progress/periodWords';
import { Column, IconButton, Row, Segments, Text, type IconName } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useStableCallback } from '../../../hooks/useStableCallback';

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

const MemoizedIconButton = memo(IconButton);

interface StepButtonProps extends Pick<PeriodPickerProps, 'onChoose'> {
  target: Period | null;
  icon: IconName;
  label: string;
}

function StepButton({ target, onChoose, ...buttonProps }: StepButtonProps) {
  const chooseTarget = useStableCallback(() => target && onChoose(target));
  return <MemoizedIconButton ground="clear" disabled={!target} onPress={chooseTarget} {...buttonProps} />;
}

export function PeriodPicker(props: PeriodPickerProps) {
  const { period, today, onChoose } = props;
  return (
    <Column gap="xs">
      <Segments label="Period" options={KINDS} value={period.kind} onChange={onChoose} />
      <Row>
        <StepButton
          label="Previous period"
          icon="chevron-back"
          target={periodBefore(period)}
          onChoose={onChoose}
        />
        <Text role="heading" aria-live="polite" variant="heading" centered grow>
          {periodTitle(period, today)}
        </Text>
        <StepButton
          label="Next period"
          icon="chevron-forward"
          target={periodAfter(period, today)}
          onChoose={onChoose}
        />
      </Row>
      {period.kind === 'custom' && <RangeFields {...props} />}
    </Column>
  );
}
