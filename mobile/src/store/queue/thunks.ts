import type { Change } from '@rackmates/core/sync/change';
import type { QueuedMessage } from '../../api/messageDelivery';
import { releasePost, type QueuedPost } from '../../api/postDelivery';
import type { AppThunk } from '../store';
import { holdsChange, isWaiting, type Write } from './queueItem';
import { itemDiscarded, itemQueued, itemRemoved } from './queueSlice';

const enqueue =
  (write: Write, id?: string): AppThunk =>
  (dispatch, _getState, { services }) => {
    const queuedAt = services.now();
    dispatch(itemQueued({ id: id ?? services.newId(), write, queuedAt, sealed: false, refusal: null }));
  };

export const queueChange = (change: Change) => enqueue(change);

export const queuePost = (post: QueuedPost) => enqueue({ kind: 'post', post }, post.id);

export const queueMessage = (message: QueuedMessage) => enqueue({ kind: 'message', message }, message.id);

/** Deletes a post's photo once the stored queue no longer needs it. A photo left behind harms nothing. */
export const releasePhoto =
  (post: QueuedPost): AppThunk =>
  (_dispatch, _getState, { services, saved }) => {
    saved()
      .then((isSaved) => (isSaved ? releasePost(services, post) : undefined))
      .catch(() => undefined);
  };

export const retryItem =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const item = getState().queue.find((held) => held.id === id);
    if (!item || isWaiting(item)) return;
    dispatch(itemRemoved(id));
    // A change may have been caught up since it was sent, so it goes again under a new id.
    dispatch(enqueue(item.write, holdsChange(item) ? undefined : id));
  };

/** Gives up on sending an item. What it changed stays on this device. */
export const discardItem =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const write = getState().queue.find((held) => held.id === id)?.write;
    dispatch(itemDiscarded(id));
    if (write?.kind === 'post') dispatch(releasePhoto(write.post));
  };
