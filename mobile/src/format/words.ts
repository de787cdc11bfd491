export const capitalise = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** Squat, Leg Press, Lunge +2. */
export function formatNames(names: readonly string[], most = 3): string {
  const shown = names.slice(0, most).join(', ');
  return names.length > most ? `${shown} +${names.length - most}` : shown;
}
