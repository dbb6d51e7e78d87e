import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '../../../src/constants/layout';

const STABILITY_POLLING = { intervals: [100], timeout: 60000 };
const BLOCKING_IMPACTS = ['serious', 'critical'];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

const listAxeViolations = async page => {
  // The app has no frames, and legacy mode does not open a second page for them.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
};

const listSmallControls = page =>
  page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(
            control =>
              `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`,
          ),
      MIN_TOUCH_TARGET,
    );

const saveStableScreenshot = async (page, path) => {
  let previousImage = Buffer.alloc(0);
  await expect
    .poll(async () => {
      const image = await page.screenshot({ path, animations: 'disabled' });
      const isStable = image.equals(previousImage);
      previousImage = image;
      return isStable;
    }, STABILITY_POLLING)
    .toBe(true);
};

/** Saves a screenshot, and asserts that the screen is accessible. */
export const captureScreen = async (page, name) => {
  await saveStableScreenshot(
    page,
    `output/screenshots/${test.info().project.name}/${name}.png`,
  );
  expect
    .soft(await listAxeViolations(page), `axe violations in ${name}`)
    .toEqual([]);
  expect
    .soft(await listSmallControls(page), `small touch targets in ${name}`)
    .toEqual([]);
};
