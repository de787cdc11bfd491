/**
 * Text that a spreadsheet would run as a formula or turn into a number or date, such as "=A1" or "5/3/1".
 * It is written after an apostrophe, and so is text that starts with one, so that reading can undo it.
 */
const NEEDS_ESCAPE = /^[=+\-@\t\r']|^[\d.,][\d\s.,:/%e+-]*$|^(true|false)$/i;

export const escapeText = (text: string): string => (NEEDS_ESCAPE.test(text) ? `'${text}` : text);

export const unescapeText = (cell: string): string =>
  cell.startsWith("'") && NEEDS_ESCAPE.test(cell.slice(1)) ? cell.slice(1) : cell;
