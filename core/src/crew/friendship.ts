export const FRIENDSHIP_STATUSES = ['pending', 'accepted', 'declined'] as const;

export interface Friendship {
  requesterId: string;
  status: (typeof FRIENDSHIP_STATUSES)[number];
}

export const RELATIONS = ['none', 'outgoing', 'incoming', 'friend', 'self'] as const;
export type Relation = (typeof RELATIONS)[number];

/** How one of its two people sees a friendship. A declined sender is not told, so for them it still waits. */
export function relationOf(viewerId: string, friendship: Friendship | null): Relation {
  if (!friendship) return 'none';
  if (friendship.status === 'accepted') return 'friend';
  if (friendship.requesterId === viewerId) return 'outgoing';
  return friendship.status === 'pending' ? 'incoming' : 'none';
}
