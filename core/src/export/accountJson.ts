import { flatOut, forEachPaced, stageOf, type Pace } from '../import/pace';

const ITEMS_PER_SLICE = 50;

/** One line for each item of a list: readable in an editor, at half the size of indented JSON. */
export async function writeAccountJson(account: object, pace: Pace = flatOut): Promise<string> {
  const sections: [string, unknown][] = Object.entries(account);
  const written: string[] = [];
  for (const [index, [name, value]] of sections.entries()) {
    const items: string[] = [];
    if (Array.isArray(value)) {
      const stage = stageOf(pace, index / sections.length, (index + 1) / sections.length);
      await forEachPaced(value, ITEMS_PER_SLICE, stage, (item) => items.push(`    ${JSON.stringify(item)}`));
    }
    const body = items.length > 0 ? `[\n${items.join(',\n')}\n  ]` : JSON.stringify(value);
    written.push(`  ${JSON.stringify(name)}: ${body}`);
  }
  return `{\n${written.join(',\n')}\n}\n`;
}
