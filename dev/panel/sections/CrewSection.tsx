export function CrewSection() {
  return null; // SEED
}
