export function LogScreen() {
  return null; // SEED
}
