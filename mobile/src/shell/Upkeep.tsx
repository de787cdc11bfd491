import { useEffect } from 'react';
import { useCompeteUpdates } from '../hooks/compete/useCompeteUpdates';
import { useCrewUpdates } from '../hooks/crew/useCrewUpdates';
import { usePurchaseUpdates } from '../hooks/premium/usePurchaseUpdates';
import { useTimeZoneUpkeep } from '../hooks/query/me';
import { useCalendarUpkeep } from '../hooks/splits/useCalendarUpkeep';
import { useServices } from '../hooks/useServices';
import { useWorkoutUpkeep } from '../hooks/workout/useWorkoutUpkeep';
import { useAppStore } from '../store/hooks';
import { startSync } from '../store/sync/engine';

/** Apart from the rest, because it runs again on every checked set. */
export function WorkoutUpkeep() {
  useWorkoutUpkeep();
  return null;
}

/** Work that goes on whichever screen is open. */
export function AccountUpkeep() {
  const store = useAppStore();
  const services = useServices();
  useEffect(() => startSync(store, services), [store, services]);
  useTimeZoneUpkeep();
  useCrewUpdates();
  useCompeteUpdates();
  usePurchaseUpdates();
  useCalendarUpkeep();
  return null;
}
