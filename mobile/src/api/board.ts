import { boardRoutes } from '@rackmates/core/board/contract';
import type { Day } from '@rackmates/core/time/day';
import type { ApiClient } from './client';

export const fetchBoard = (api: ApiClient, week?: Day) => api.call(boardRoutes.read, { query: { week } });

export const fetchBoardImpact = async (api: ApiClient, workoutId: string) =>
  (await api.call(boardRoutes.impact, { params: { workoutId } })).impact;
