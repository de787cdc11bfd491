import { useRequestCount } from '../query/crew';

export const useCrewBadge = (): number => useRequestCount().data ?? 0;
