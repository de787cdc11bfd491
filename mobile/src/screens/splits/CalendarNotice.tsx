import { scheduledSessions } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import { Notice } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { usePreferences } from '../../hooks/data/account';
import { useCalendarStatus } from '../../hooks/query/calendar';
import { useCalendarSwitch } from '../../hooks/splits/useCalendarSwitch';
import { useServices } from '../../hooks/useServices';

/** Whether a running schedule's sessions are in this device's calendar, and if not, why. */
export function CalendarNotice({ split }: { split: Split }) {
  const { calendar, now } = useServices();
  const { calendarSync } = usePreferences();
  const switchCalendar = useCalendarSwitch();
  const { data: status, error, refetch } = useCalendarStatus();

  if (!calendarSync) {
    const action = { label: 'Turn on', onPress: () => switchCalendar(true) };
    return (
      <Notice icon="calendar" message="Calendar sync is off, so sessions show on Log only." action={action} />
    );
  }
  if (error) {
    const action = { label: 'Retry', onPress: () => refetch() };
    return <Notice kind="error" message="Couldn’t read your calendar." action={action} />;
  }
  if (!status) return <Notice icon="calendar" message="Checking your calendar…" />;
  if (split.calendarDeviceId !== status.deviceId) {
    return (
      <Notice
        icon="phone-portrait"
        message="Scheduled on another device. Schedule again to use this one’s calendar."
      />
    );
  }
  if (status.events === null) {
    return (
      <Notice
        kind="warning"
        message="Saved without events: calendar access is off."
        action={{ label: 'Allow', onPress: () => calendar.openSettings() }}
      />
    );
  }
  const sessionsAhead = scheduledSessions(split).filter((session) => session.startsAt > now()).length;
  const missing = sessionsAhead - status.events;
  return missing > 0 ? (
    <Notice
      kind="warning"
      message={`Your calendar is missing ${formatCount(missing, 'session')}. Scheduling again fills it in.`}
    />
  ) : (
    <Notice kind="success" message={`${formatCount(sessionsAhead, 'session')} ahead in your calendar.`} />
  );
}
