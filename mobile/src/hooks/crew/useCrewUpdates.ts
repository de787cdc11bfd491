export function useCrewUpdates(): void {
  return; // SEED
}
