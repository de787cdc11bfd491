export function useCompeteUpdates(): void {
  return; // SEED
}
