export function useWorkoutUpkeep(): void {
  return; // SEED
}
