export function CalendarSection() {
  return null; // SEED
}
