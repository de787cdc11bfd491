import type { RivalryCard, RivalryMessage } from '@rackmates/core/rivalries/contract';
import { dayOf, type Day } from '@rackmates/core/time/day';
import type { Lifter } from '@rackmates/core/users/contract';

/** A message of the lifter's own that the chat has yet to hear back from the server. */
export interface Outgoing {
  id: string;
  body: string;
  isWaiting?: boolean;
  refusal?: { message: string } | null;
}

interface Entry extends Partial<Outgoing> {
  id: string;
  author: Lifter;
  day: Day;
  card?: RivalryCard;
}

export interface Line extends Entry {
  opensDay: boolean;
  /** A run is what one author wrote in a row, on one day. */
  opensRun: boolean;
  closesRun: boolean;
}

const inOneRun = (entry: Entry, other: Entry | undefined) =>
  entry.author.id === other?.author.id && entry.day === other.day;

/** The chat as drawn, newest first. `outgoing` comes oldest first, and a message in both shows once. */
export function chatLines(messages: RivalryMessage[], outgoing: Outgoing[], me: Lifter, today: Day): Line[] {
  const unheard = new Map(outgoing.map((message) => [message.id, { ...message, author: me, day: today }]));
  for (const { id } of messages) unheard.delete(id);
  const entries: Entry[] = [
    ...[...unheard.values()].reverse(),
    ...messages.map((message) => ({ ...message, day: dayOf(message.createdAt) })),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    opensDay: entry.day !== entries[index + 1]?.day,
    opensRun: !inOneRun(entry, entries[index + 1]),
    closesRun: !inOneRun(entry, entries[index - 1]),
  }));
}
