/** Android reads at most about 2 MB a value, and a character takes up to three bytes there. */
const PART_LENGTH = 400_000;

const isHighSurrogate = (code: number) => code >= 0xd800 && code <= 0xdbff;

/** Cuts text into values that any device can store, and never through an emoji, whose halves SQLite would mangle. */
export function splitIntoParts(text: string): string[] {
  const parts = [];
  for (let start = 0; start < text.length;) {
    const limit = start + PART_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
