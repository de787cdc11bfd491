import type { NewRivalry } from '@rackmates/core/rivalries/contract';
import { endDayRange, weeksAhead } from '@rackmates/core/rivalries/endDay';
import { dateOf, dayOf, type Day } from '@rackmates/core/time/day';
import { useController, type Control } from 'react-hook-form';
import {
  Chip,
  ChipStrip,
  Column,
  FieldError,
  ListGroup,
  ListRow,
  SectionTitle,
} from '../../../components/ui';
import { formatDay } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { useServices } from '../../../hooks/useServices';

const QUICK_WEEKS = [1, 2, 4, 8];

export function EndDayField({ control, today }: { control: Control<NewRivalry>; today: Day }) {
  const { DatePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'endDay' });
  const { from, to } = endDayRange(today);
  const picker = (
    <DatePicker
      label="Last day"
      mode="date"
      value={dateOf(field.value)}
      earliest={dateOf(from)}
      latest={dateOf(to)}
      onChange={(date) => field.onChange(dayOf(date))}
    />
  );
  return (
    <Column gap="xs">
      <SectionTitle title="How long" />
      <ChipStrip>
        {QUICK_WEEKS.map((weeks) => {
          const day = weeksAhead(today, weeks);
          return (
            <Chip
              key={weeks}
              label={formatCount(weeks, 'week')}
              selected={day === field.value}
              onPress={() => field.onChange(day)}
            />
          );
        })}
      </ChipStrip>
      <ListGroup>
        <ListRow title="Last day" subtitle={formatDay(field.value)} trailing={picker} />
      </ListGroup>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}
