import type { Preferences } from '../users/preferences';

const PREFERENCE_BY_TOPIC = {
  cheers: 'notifyCheers',
  crew: 'notifyCrew',
  rivalries: 'notifyRivalries',
} as const satisfies Record<string, keyof Preferences>;

export interface PushMessage {
  topic: keyof typeof PREFERENCE_BY_TOPIC;
  title: string;
  body: string;
  /** The link of the screen that it is about, such as `/crew`. */
  path: string;
}

export const isWanted = (message: PushMessage, preferences: Preferences): boolean =>
  preferences[PREFERENCE_BY_TOPIC[message.topic]];
