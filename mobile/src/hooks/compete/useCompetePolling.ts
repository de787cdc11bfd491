import { POLL_EVERY } from '@rackmates/core/crew/presence';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useIsConnected } from '../crew/useRealtime';
import { refreshCompete } from './useCompeteUpdates';

/** Refetches the board, rivalries and chats while the calling screen has focus and the socket is disconnected. */
export function useCompetePolling(): void {
  const client = useQueryClient();
  const isConnected = useIsConnected();
  useFocusEffect(
    useCallback(() => {
      if (isConnected) return undefined;
      // A refresh cancels requests in flight, which would starve a slow connection.
      const interval = setInterval(() => client.isFetching() === 0 && refreshCompete(client), POLL_EVERY);
      return () => clearInterval(interval);
    }, [client, isConnected]),
  );
}
