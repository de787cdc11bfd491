import { WEEKDAYS } from '@rackmates/core/splits/building';
import { MAX_SPLIT_NAME, type SplitDay } from '@rackmates/core/splits/split';
import { weekdayName } from '../../../components/splits/splitWords';
import { Card, Column, FormField, Icon, Row, Stepper, Tap, Text, useMenu } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';
import { WeekDots } from '../WeekDots';
import type { SplitDraft } from './useSplitForm';

function DayFields({ draft, day, index }: { draft: SplitDraft; day: SplitDay; index: number }) {
  const showMenu = useMenu();
  const chooseWeekday = () =>
    showMenu({
      title: day.name || `Day ${index + 1}`,
      items: WEEKDAYS.map((weekday) => {
        const other = draft.days.find(
          (candidate) => candidate.weekday === weekday && candidate.id !== day.id,
        );
        return {
          label: weekdayName(weekday),
          detail: other && `Swaps with ${other.name}`,
          selected: weekday === day.weekday,
          onPress: () => draft.setWeekday(day, weekday),
        };
      }),
    });
  return (
    <Row gap="sm" style={styles.day}>
      <Column grow>
        <FormField
          control={draft.control}
          name={`days.${index}.name`}
          label={`Day ${index + 1} name`}
          maxLength={MAX_SPLIT_NAME}
          autoCapitalize="words"
          selectTextOnFocus
        />
      </Column>
      <Column style={styles.field}>
        <Text aria-hidden variant="label" color="soft">
          Weekday
        </Text>
        <Tap
          label={`Day ${index + 1} weekday: ${weekdayName(day.weekday)}`}
          style={styles.weekday}
          onPress={chooseWeekday}
        >
          <Text variant="strong">{weekdayName(day.weekday, 'shortWeekday')}</Text>
          <Icon name="chevron-down" size={16} color="premiumBright" />
        </Tap>
      </Column>
    </Row>
  );
}

export function WeekStep({ draft }: { draft: SplitDraft }) {
  return (
    <>
      <Card gap="lg">
        <FormField
          control={draft.control}
          name="name"
          label="Split name"
          maxLength={MAX_SPLIT_NAME}
          autoCapitalize="words"
        />
        <Row gap="sm">
          <Text variant="strong" grow>
            Days per week
          </Text>
          <Stepper
            label="training"
            value={draft.days.length}
            min={1}
            max={WEEKDAYS.length}
            onChange={draft.setDaysPerWeek}
          />
        </Row>
        <WeekDots plain days={draft.days} />
      </Card>
      <Card gap="md">
        {draft.days.map((day, index) => (
          <DayFields key={day.id} draft={draft} day={day} index={index} />
        ))}
      </Card>
    </>
  );
}

const styles = themedStyles((palette) => ({
  day: { alignItems: 'flex-start' },
  field: { gap: 6 },
  weekday: {
    minWidth: 88,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: palette.premiumTint,
  },
}));
