import { changePreferences, saveSplit } from '../../store/account/thunks';
import { useAppDispatch } from '../../store/hooks';
import { usePremium } from '../premium/usePremium';
import { useActiveSplit } from './useActiveSplit';
import { useCalendar } from './useCalendar';

/** Turns calendar sync on or off. A schedule made while it was off goes into this device's calendar. */
export function useCalendarSwitch() {
  const dispatch = useAppDispatch();
  const calendar = useCalendar();
  const active = useActiveSplit();
  const { isPremium } = usePremium();
  return async (calendarSync: boolean) => {
    dispatch(changePreferences({ calendarSync }));
    const needsWriter = active?.startDate && active.calendarDeviceId === null;
    if (calendarSync && isPremium && needsWriter) dispatch(saveSplit(await calendar.takeOver(active)));
  };
}
