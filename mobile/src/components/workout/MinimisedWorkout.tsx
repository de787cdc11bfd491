export function MinimisedWorkout() {
  return null; // SEED
}
