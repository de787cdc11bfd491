import { useLiveStatus } from '../../hooks/workout/useLiveStatus';
import { NewCheers } from './NewCheers';

/** Floats over whichever screen is open while a workout is live. */
export function CheerBanner() {
  const status = useLiveStatus();
  return status && <NewCheers workoutId={status.workoutId} />;
}
