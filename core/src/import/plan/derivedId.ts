const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

function hash(text: string, multiplier: number): string {
  let state = multiplier;
  // The extra rounds spread the last letters over every bit.
  for (let at = 0; at < text.length + 2; at += 1) {
    state = Math.imul(state ^ (text.charCodeAt(at) || 0), multiplier);
    state ^= state >>> 15;
  }
  return (state >>> 0).toString(16).padStart(8, '0');
}

/** A version 8 UUID that depends only on the text, so that two phones importing one file make the same ids. */
export const derivedId = (text: string): string =>
  MULTIPLIERS.map((multiplier) => hash(text, multiplier))
    .join('')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
