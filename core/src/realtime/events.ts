import type { Refusal } from '../api/contract';
import type { Cheer, NewCheer, Presence } from '../crew/contract';
import type { CompeteEvents } from '../rivalries/events';
import type { PushMessage } from './push';

/** What the server tells the app. Each arrives at most once, so the app reads afresh after a reconnect. */
export interface ServerEvents extends CompeteEvents {
  /** A friend started, moved on or set a PR. `presence` is null once they stop. */
  'presence:update': (update: { userId: string; presence: Presence | null }) => void;
  'cheer:received': (cheer: Cheer) => void;
  /** A request, friendship or block with this person came or went. */
  'crew:changed': (change: { userId: string }) => void;
  /** A post came or went, or its likes or comments changed. */
  'feed:changed': (change: { postId: string }) => void;
  'push:message': (message: PushMessage) => void;
}

/** What the app tells the server. */
export interface ClientEvents {
  /** Answered with null once the cheer is accepted. */
  'cheer:send': (cheer: NewCheer, answer: (refusal: Refusal | null) => void) => void;
}

export type ServerEventName = keyof ServerEvents;
export type ServerEventPayload<Name extends ServerEventName> = Parameters<ServerEvents[Name]>[0];
