import type { RivalryMessage, Standing } from './contract';

/** What the server tells the Compete screens. The app sends nothing back this way. */
export interface CompeteEvents {
  'rivalry:standings': (update: { rivalryId: string; standings: Standing[] }) => void;
  /** A new line, or a card whose workout was edited. */
  'rivalry:message': (message: RivalryMessage) => void;
  /** Anything else: an invitation, a join or leave, the result, a card that was taken back. */
  'rivalry:changed': (change: { rivalryId: string }) => void;
  'board:changed': (change: { userId: string }) => void;
}
