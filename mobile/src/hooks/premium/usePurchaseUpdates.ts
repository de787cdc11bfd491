export function usePurchaseUpdates(): void {
  return; // SEED
}
