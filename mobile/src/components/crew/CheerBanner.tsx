export function CheerBanner() {
  return null; // SEED
}
