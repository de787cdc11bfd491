export function ProgressScreen() {
  return null; // SEED
}
