import { createHash } from 'node:crypto';
import type { Settings } from '../settings';

export type Operator = Pick<Settings, 'OPERATOR_NAME' | 'OPERATOR_EMAIL'>;

export interface PageForm {
  heading: string;
  markup: string;
  script: string;
}

export interface Page {
  path: `/${string}`;
  title: string;
  lead: string;
  /** Under each heading, a string is a paragraph and a list of strings is a list. */
  sections: Record<string, (string | string[])[]>;
  form?: PageForm;
}

const STYLE = `
  :root { color-scheme: dark; font: 16px/1.55 system-ui, sans-serif; color: #cbd5e1; background: #0f172a }
  body { max-width: 40rem; margin: auto; padding: 1rem 1rem 3rem; overflow-wrap: anywhere }
  nav { display: flex; flex-wrap: wrap; align-items: center; gap: 0 1.25rem; font-size: .9rem }
  nav strong { flex: 1 0 100%; padding-top: .5rem; font-size: 1.2rem; color: #f8fafc }
  nav a { padding: .7rem 0 }
  a { color: #60a5fa }
  a[aria-current] { color: #f8fafc; text-decoration: none }
  h1 { margin: 1.5rem 0 .5rem; font-size: 2rem; line-height: 1.2; color: #f8fafc }
  h2 { margin: 0; font-size: 1.1rem; color: #f8fafc }
  section { margin-top: .75rem; padding: 1rem 1.1rem; border-radius: 20px; background: #1e293b }
  section p, ul { margin: .5rem 0 0 }
  ul { padding-left: 1.2rem }
  li + li { margin-top: .35rem }
  label { display: block; margin-top: .75rem }
  input, button { box-sizing: border-box; width: 100%; min-height: 48px; margin-top: .4rem; padding: 0 .75rem }
  input, button { border: 0; border-radius: 12px; font: inherit; color: #f8fafc; background: #334155 }
  button { font-weight: 700; background: #2563eb; cursor: pointer }
  button.danger { background: #b91c1c }
`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

const element = (name: string, text: string) => `<${name}>${escaped(text)}</${name}>`;

const block = (content: string | string[]) =>
  typeof content === 'string'
    ? element('p', content)
    : `<ul>${content.map((item) => element('li', item)).join('')}</ul>`;

export function renderPage(page: Page, site: Page[], { OPERATOR_NAME, OPERATOR_EMAIL }: Operator): string {
  const links = site.map(
    ({ path, title }) =>
      `<a href=".${path}"${path === page.path ? ' aria-current="page"' : ''}>${escaped(title)}</a>`,
  );
  const sections = Object.entries(page.sections).map(
    ([heading, blocks]) => `<section>${element('h2', heading)}${blocks.map(block).join('')}</section>`,
  );
  const { form } = page;
  if (form) {
    sections.push(
      `<section>${element('h2', form.heading)}${form.markup}</section><script type="module">${form.script}</script>`,
    );
  }
  const address = escaped(OPERATOR_EMAIL);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${element('title', `${page.title} · Rackmates`)}
<style>${STYLE}</style>
<nav><strong>Rackmates</strong>${links.join('')}</nav>
<main>
${element('h1', page.title)}
${element('p', page.lead)}
${sections.join('\n')}
<section><h2>Contact</h2><p>This service is run by ${escaped(OPERATOR_NAME)} (“we”).
Write to <a href="mailto:${address}">${address}</a>.</p></section>
</main>
</html>`;
}

/** Lets a page run its own script and nothing else. */
export function contentPolicy({ form }: Page): string {
  const script = form ? `'sha256-${createHash('sha256').update(form.script).digest('base64')}'` : "'none'";
  return `default-src 'self'; style-src 'unsafe-inline'; script-src ${script}; frame-ancestors 'none'`;
}
