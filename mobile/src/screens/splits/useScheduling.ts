import { scheduleSplit } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import { useState } from 'react';
import { useToast } from '../../components/ui';
import { usePreferences } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useRefreshCalendarStatus } from '../../hooks/query/calendar';
import { useCalendar } from '../../hooks/splits/useCalendar';
import { useServices } from '../../hooks/useServices';
import { changePreferences, saveSplit } from '../../store/account/thunks';
import { useAppDispatch } from '../../store/hooks';

export function useScheduling(split: Split) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { now, haptics } = useServices();
  const { unlock } = usePremium();
  const { calendarSync } = usePreferences();
  const calendar = useCalendar();
  const refreshStatus = useRefreshCalendarStatus();
  const [isBusy, setBusy] = useState(false);

  async function saveAndWrite(timeOfDay: number) {
    const scheduled = scheduleSplit(calendarSync ? await calendar.takeOver(split) : split, timeOfDay, now());
    dispatch(saveSplit(scheduled));
    dispatch(changePreferences({ activeSplitId: split.id }));
    if (calendarSync) await calendar.write(scheduled);
    haptics.play('set');
  }

  async function schedule(timeOfDay: number) {
    if (!(await unlock('splits'))) return;
    setBusy(true);
    await saveAndWrite(timeOfDay).catch(() =>
      toast({ kind: 'error', message: 'Your calendar didn’t take every session' }),
    );
    await refreshStatus();
    setBusy(false);
  }

  return { schedule, isBusy };
}
