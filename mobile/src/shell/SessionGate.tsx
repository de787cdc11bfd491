import { useEffect, useState } from 'react';
import { SessionContext } from '../hooks/session/useSession';
import { useServices } from '../hooks/useServices';
import { LaunchFailure } from './LaunchFailure';
import { createSessionKeeper, type SessionState } from './sessionKeeper';
import { SignedIn } from './SignedIn';
import { SignedOut } from './SignedOut';
import { useQuerySignals } from './useQuerySignals';

/** Opens the saved session at once, and draws when `canDraw` says that the fonts are in. */
export function SessionGate({ canDraw }: { canDraw: boolean }) {
  useQuerySignals();
  const services = useServices();
  const [state, setState] = useState<SessionState>({ status: 'opening' });
  const [keeper] = useState(() => createSessionKeeper(services, setState));
  useEffect(() => {
    keeper.resume();
    return keeper.suspend;
  }, [keeper]);

  if (!canDraw || state.status === 'opening') return null;
  if (state.status === 'failed')
    return (
      <LaunchFailure message={state.reason} onRetry={keeper.resume} onSignOut={keeper.controls.signOut} />
    );
  return (
    <SessionContext value={keeper.controls}>
      {state.status === 'signedIn' ? (
        <SignedIn session={state.session} />
      ) : (
        <SignedOut ending={state.status} />
      )}
    </SessionContext>
  );
}
