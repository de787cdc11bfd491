import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { countOwnEvents } from '../../services/calendar/calendarKeeper';
import { calendarMemory } from '../../storage/calendarMemory';
import { useMe } from '../data/account';
import { useServices } from '../useServices';

const queryKey = ['calendar'];

/** What this device's calendar holds. `events` is null without access to it. */
export function useCalendarStatus() {
  const { calendar, keyValue, now } = useServices();
  const userId = useMe().id;
  return useQuery({
    queryKey,
    queryFn: async () => ({
      events: (await calendar.hasAccess()) ? await countOwnEvents(calendar, userId, now()) : null,
      deviceId: await calendarMemory(keyValue, userId).readDeviceId(),
    }),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
}

export function useRefreshCalendarStatus() {
  const client = useQueryClient();
  return useCallback(() => client.invalidateQueries({ queryKey }), [client]);
}
