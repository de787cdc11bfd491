export function RealtimeProvider({ children }: { children: React.ReactNode }) {
  return children; // SEED
}
