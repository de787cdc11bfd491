import { isWanted } from '@rackmates/core/realtime/push';
import { useMemo } from 'react';
import type { Push } from '../../services/push/push';
import { usePreferences } from '../data/account';
import { useServices } from '../useServices';
import { useRealtime } from './useRealtime';

export function usePush(): Push {
  const { push, notifications, foreground } = useServices();
  const events = useRealtime();
  const preferences = usePreferences();
  return useMemo(
    () => push({ events, notifications, foreground, wants: (message) => isWanted(message, preferences) }),
    [push, events, notifications, foreground, preferences],
  );
}
