export function RivalriesSection() {
  return null; // SEED
}
