import { isWorkoutChange } from '@rackmates/core/sync/change';
import { deliverMessage } from '../../api/messageDelivery';
import { deliverPost } from '../../api/postDelivery';
import { isWaiting, type QueueItem } from '../queue/queueItem';
import { itemDelivered, itemRefused } from '../queue/queueSlice';
import { releasePhoto } from '../queue/thunks';
import type { AppThunk } from '../store';
import { refusalIn } from './verdicts';

const settle =
  (item: QueueItem, delivery: Promise<unknown>): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const refusal = await delivery.then(() => null, refusalIn);
    dispatch(refusal ? itemRefused({ id: item.id, refusal }) : itemDelivered(item));
    if (!refusal && item.write.kind === 'post') dispatch(releasePhoto(item.write.post));
  };

/** Sends the oldest post whose workout the server has, and tells whether there was one. */
export const deliverNextPost =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { api, services }) => {
    const { queue } = getState();
    const isUnsent = (workoutId: string) =>
      queue.some(({ write, discarded }) => isWorkoutChange(write) && write.id === workoutId && !discarded);
    const item = queue
      .filter(isWaiting)
      .find(({ write }) => write.kind === 'post' && !isUnsent(write.post.workoutId));
    if (item?.write.kind !== 'post') return false;
    await dispatch(settle(item, deliverPost(api, services, item.write.post)));
    return true;
  };

/** Sends the oldest chat message, and tells whether there was one. */
export const deliverNextMessage =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { api }) => {
    const item = getState().queue.find((held) => isWaiting(held) && held.write.kind === 'message');
    if (item?.write.kind !== 'message') return false;
    await dispatch(settle(item, deliverMessage(api, item.write.message)));
    return true;
  };
