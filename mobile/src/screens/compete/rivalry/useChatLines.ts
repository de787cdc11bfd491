import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useMe } from '../../../hooks/data/account';
import { useOnDelivered, useQueuedMessages } from '../../../hooks/data/queue';
import { useChat, useMarkRead } from '../../../hooks/query/rivalryChat';
import { useToday } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import { chatLines, type Outgoing } from './chatLines';

function useReadUpTo({ id, unread }: Rivalry, position: number | undefined) {
  const { foreground } = useServices();
  const isAwake = useSyncExternalStore(foreground.subscribe, foreground.current);
  const isInSight = useIsFocused() && isAwake;
  const markRead = useMarkRead(id);
  useEffect(() => {
    if (isInSight && unread > 0 && position !== undefined) markRead(position);
  }, [isInSight, unread, position, markRead]);
}

/** A chat's lines, the lifter's unsent ones included. They count as read while the chat is in sight. */
export function useChatLines(rivalry: Rivalry) {
  const query = useChat(rivalry.id);
  const queued = useQueuedMessages(rivalry.id);
  const me = useMe();
  const today = useToday();
  useReadUpTo(rivalry, query.data?.[0]?.position);

  // A message can leave the queue a moment before it is heard back, and must not blink out in between.
  const [delivered, setDelivered] = useState<Outgoing[]>([]);
  useOnDelivered((write) => {
    if (write.kind === 'message' && write.message.rivalryId === rivalry.id)
      setDelivered((earlier) => [...earlier, write.message]);
  });
  const unheard = delivered.filter(({ id }) => !query.data?.some((message) => message.id === id));
  if (unheard.length < delivered.length) setDelivered(unheard);

  const lines = useMemo(() => {
    const waiting = queued.map((message) => ({ ...message, isWaiting: message.refusal === null }));
    return chatLines(query.data ?? [], [...delivered, ...waiting], me, today);
  }, [query.data, delivered, queued, me, today]);
  return { query, lines, today };
}
