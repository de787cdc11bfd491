import { dayOf } from '@rackmates/core/time/day';
import { Chip, Column, IconButton, Row, Text } from '@rackmates/mobile/src/components/ui';
import { formatDay, formatTime } from '@rackmates/mobile/src/format/dates';
import { formatCount } from '@rackmates/mobile/src/format/numbers';
import { themedStyles } from '@rackmates/mobile/src/theme';
import { ScrollView } from 'react-native';
import { calendarState, removeEvent } from '../../app/standIns/browserCalendar';
import { PanelSection } from '../PanelSection';
import { useDevState } from '../useDevState';

export function CalendarSection() {
  const { events, failsHalfway } = useDevState(calendarState);
  const inOrder = [...events].sort((one, other) => one.startsAt - other.startsAt);
  return (
    <PanelSection title="Calendar" hint={`${formatCount(events.length, 'event')} in the phone’s calendar`}>
      <ScrollView style={styles.events}>
        {inOrder.map((event, index) => {
          const when = `${formatDay(dayOf(event.startsAt))} · ${formatTime(event.startsAt)}`;
          return (
            <Row key={index}>
              <Column grow>
                <Text variant="label" numberOfLines={1}>
                  {event.title}
                </Text>
                <Text variant="secondary" color="muted">
                  {when}
                </Text>
              </Column>
              <IconButton
                label={`Delete the event on ${when}`}
                icon="trash-outline"
                color="muted"
                onPress={() => removeEvent(event)}
              />
            </Row>
          );
        })}
      </ScrollView>
      <Row>
        <Chip
          label="Fail halfway"
          selected={failsHalfway}
          onPress={() => calendarState.change({ failsHalfway: !failsHalfway })}
        />
      </Row>
    </PanelSection>
  );
}

const styles = themedStyles(() => ({
  events: { maxHeight: 200 },
}));
