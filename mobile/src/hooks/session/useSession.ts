import type { SavedSession } from '../../storage/savedSession';
import { requiredContext } from '../requiredContext';

export interface Session extends SavedSession {
  /** The account was made just now, so there is nothing to restore. */
  isNew?: boolean;
}

export interface SessionControls {
  begin: (session: Session) => Promise<void>;
  /** With `erase`, the account's data leaves this phone too. */
  signOut: (options?: { erase?: boolean }) => Promise<void>;
  /** The server stopped accepting the last session. */
  wasRefused: boolean;
}

export const [SessionContext, useSession] = requiredContext<SessionControls>('The session');
