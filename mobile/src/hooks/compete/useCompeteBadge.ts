import { useRivalries } from '../query/rivalries';

/** Invitations to answer, and chats with something unread. */
export function useCompeteBadge(): number {
  const { data: rivalries = [] } = useRivalries();
  return rivalries.filter(({ myStatus, unread }) => myStatus === 'invited' || unread > 0).length;
}
