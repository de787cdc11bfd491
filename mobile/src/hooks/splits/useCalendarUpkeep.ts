import { useEffect } from 'react';
import { usePreferences } from '../data/account';
import { useRefreshCalendarStatus } from '../query/calendar';
import { useServices } from '../useServices';
import { useActiveSplit } from './useActiveSplit';
import { useCalendar } from './useCalendar';

/** Keeps the calendar in step with the active split, wherever that was edited, deleted or switched off. */
export function useCalendarUpkeep(): void {
  const { foreground } = useServices();
  const calendar = useCalendar();
  const refreshStatus = useRefreshCalendarStatus();
  const active = useActiveSplit();
  const split = usePreferences().calendarSync && active?.startDate ? active : null;

  useEffect(() => {
    // A pass that fails shows in the split's status, and is tried again on the next return to the app.
    const follow = () => void calendar.follow(split).then(refreshStatus, refreshStatus);
    follow();
    return foreground.subscribe((isInSight) => isInSight && follow());
  }, [calendar, split, foreground, refreshStatus]);
}
