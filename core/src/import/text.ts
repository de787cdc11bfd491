/** Equal for texts that differ only in letter case, spacing or how their accents are stored. */
export const foldName = (name: string): string => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');

/** Shortens a text to `most` characters, the ellipsis included, without splitting an emoji. */
export const clip = (text: string, most: number): string =>
  text.length <= most
    ? text
    : `${text
        .slice(0, most - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`;
