export function CrewScreen() {
  return null; // SEED
}
