import type { SavedSession } from '../../storage/savedSession';
import { requiredContext } from '../requiredContext';

export interface Session extends SavedSession {
  /** The account was made just now, so there is nothing to restore. */
  isNew?: boolean;
}

/** `refused` means that the server stopped accepting the token. */
export type SessionEnding = 'signedOut' | 'refused' | 'erased';

export interface SessionControls {
  begin: (session: Session) => Promise<void>;
  /** With `erase`, the account's data leaves this phone too. */
  signOut: (options?: { erase?: boolean }) => Promise<void>;
}

export const [SessionContext, useSession] = requiredContext<SessionControls>('The session');

export const [SessionEndingContext, useSessionEnding] =
  requiredContext<SessionEnding>('The last session’s ending');
