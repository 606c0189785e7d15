import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const COLOR_SCHEMES = ['dark', 'light'];
const BLOCKING_IMPACTS = ['serious', 'critical'];
/** A phone detaches an inactive tab. The browser preview only layers it behind the active one. */
const INACTIVE_TAB_SELECTOR = '[style*="z-index: -1"] > [aria-hidden="true"]';

/** Playwright's options for a flow of scans: the smallest phone, without animations. */
export const SCAN_OPTIONS = {
  contextOptions: { reducedMotion: 'reduce' },
  viewport: { width: 360, height: 640 },
};

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false, resultTypes: ['violations'] })
    .exclude(INACTIVE_TAB_SELECTOR)
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

/**
 * Expects axe to find no serious or critical violation on the current screen, in both themes.
 * The scan is polled, because axe measures a lower contrast while a view fades in.
 */
export async function expectAccessible(page, screenName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => listViolations(page), { message: `${screenName}, ${colorScheme} theme` })
      .toEqual([]);
  }
}

/** A world is dark in both themes, so one scan covers it. */
export async function expectAccessibleWorld(page) {
  await expect.poll(() => listViolations(page)).toEqual([]);
}

export async function waitAndScan(page, expectedText) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await expectAccessible(page, String(expectedText));
}

/** Presses a control, waits for `expectedText` of the next screen and scans that screen. */
export async function pressAndScan(page, name, expectedText, role = 'button') {
  await page.getByRole(role, { name }).first().click();
  await waitAndScan(page, expectedText);
}
