import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store/hooks';
import { selectIsOffline, selectSyncStatus } from '../../store/sync/selectors';

/** True without a connection, and also with one over which our server cannot be reached. */
export const useIsOffline = () => useAppSelector(selectIsOffline);

export const useSyncStatus = () => useAppSelector(selectSyncStatus, shallowEqual);
