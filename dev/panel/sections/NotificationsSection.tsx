export function NotificationsSection() {
  return null; // SEED
}
