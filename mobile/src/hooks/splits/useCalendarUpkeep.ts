export function useCalendarUpkeep(): void {
  return; // SEED
}
