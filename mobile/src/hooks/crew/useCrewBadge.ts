export function useCrewBadge(): number {
  return 0; // SEED
}
