import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Write } from '../../store/queue/queueItem';
import { itemDelivered } from '../../store/queue/queueSlice';

const useItemsOf = (kind: Write['kind']) =>
  useAppSelector(({ queue }) => queue.filter(({ write }) => write.kind === kind), shallowEqual);

/** Oldest first. One with a `refusal` has failed, and waits for `retryItem` or `discardItem` with its id. */
export function useQueuedPosts() {
  const items = useItemsOf('post');
  return useMemo(
    () => items.flatMap(({ write, refusal }) => (write.kind === 'post' ? { ...write.post, refusal } : [])),
    [items],
  );
}

/** Like `useQueuedPosts`, for one rivalry's chat. */
export function useQueuedMessages(rivalryId: string) {
  const items = useItemsOf('message');
  return useMemo(
    () =>
      items.flatMap(({ write, refusal, queuedAt }) =>
        write.kind === 'message' && write.message.rivalryId === rivalryId
          ? { ...write.message, refusal, queuedAt }
          : [],
      ),
    [items, rivalryId],
  );
}

/** Calls back whenever the server has accepted a queued write. */
export function useOnDelivered(onDelivered: (write: Write) => void) {
  const dispatch = useAppDispatch();
  const notify = useEffectEvent(onDelivered);
  useEffect(
    () =>
      dispatch(addListener({ actionCreator: itemDelivered, effect: ({ payload }) => notify(payload.write) })),
    [dispatch],
  );
}
