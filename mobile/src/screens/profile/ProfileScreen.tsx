export function ProfileScreen() {
  return null; // SEED
}
