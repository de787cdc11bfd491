export function CompeteScreen() {
  return null; // SEED
}
