import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const CONTROLS =
  'button, input, textarea, [role=button], [role=tab], [role=checkbox], [role=radio], [role=switch]';

const smallTargets = (page: Page) =>
  page.locator(CONTROLS).evaluateAll((controls: HTMLElement[]) =>
    controls
      .filter((control) => control.offsetParent && !control.closest('[aria-hidden="true"]'))
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
      .map(
        (control) =>
          `small target: "${control.ariaLabel}" is ${control.offsetWidth} × ${control.offsetHeight}`,
      ),
  );

/** What axe finds serious on the screen in front, and every touch target under 44 points. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
      ),
    );
  return [...serious, ...(await smallTargets(page))];
}
