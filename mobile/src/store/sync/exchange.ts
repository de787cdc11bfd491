import { ApiError } from '../../api/ApiError';
import type { AppThunk } from '../store';
import { pullNextPage } from './pull';
import { pushQueuedChanges } from './push';
import { exchangeFailed, serverAnswered } from './syncSlice';

/**
 * Makes the next request that the log needs, and tells whether there was one. A pull waits until every sent
 * change is answered: whatever is queued when a page arrives is then certain to be newer than the page.
 */
export const exchangeWithServer = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  try {
    const didWork = (await dispatch(pushQueuedChanges())) || (await dispatch(pullNextPage()));
    if (didWork) dispatch(serverAnswered());
    return didWork;
  } catch (error) {
    dispatch(exchangeFailed(error instanceof ApiError && error.status === null ? 'unreachable' : 'failing'));
    throw error;
  }
};
