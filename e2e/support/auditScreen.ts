import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findLayoutProblems } from './findLayoutProblems';

// These rules are about tabbing with a browser's keyboard, which the phone app does not use.
const BROWSER_KEYBOARD_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];

/** Returns one line for each layout problem and each serious or critical axe-core finding. */
export async function auditScreen(page: Page) {
  const layoutProblems = await page.evaluate(findLayoutProblems);
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .disableRules(BROWSER_KEYBOARD_RULES)
    .analyze();

  const axeProblems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, any, none }) => {
        const markup = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200);
        return `axe ${id}: ${markup} ${[...any, ...none][0]?.message ?? ''}`;
      }),
    );
  return [...layoutProblems, ...axeProblems];
}
