export function useCompeteBadge(): number {
  return 0; // SEED
}
