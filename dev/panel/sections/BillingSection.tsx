export function BillingSection() {
  return null; // SEED
}
