import type { Day } from '@rackmates/core/time/day';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { fetchBoard, fetchBoardImpact } from '../../api/board';
import { useApi } from '../useApi';
import { readAfresh } from './liveCache';

const keys = {
  all: ['board'],
  week: (week: Day | undefined) => ['board', 'week', week ?? 'current'],
  impact: (workoutId: string) => ['board', 'impact', workoutId],
};

/** This week's board, unless a week is named. */
export function useBoard(week?: Day) {
  const api = useApi();
  return useQuery({ queryKey: keys.week(week), queryFn: () => fetchBoard(api, week) });
}

export function useBoardImpact(workoutId: string) {
  const api = useApi();
  return useQuery({ queryKey: keys.impact(workoutId), queryFn: () => fetchBoardImpact(api, workoutId) });
}

export const refreshBoard = (client: QueryClient) => void readAfresh(client, keys.all);
