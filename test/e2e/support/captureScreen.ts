import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
export const TABLET_VIEWPORT = { width: 1024, height: 768 };
const CONSOLE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 768, height: 1024 },
  { width: 1440, height: 900 },
  TABLET_VIEWPORT,
];
const DEFAULT_FONT_SIZE = 16;
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'a[href], button, input, select, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
const LAYOUT_IDLE_MS = 150;
const LAYOUT_TIMEOUT_MS = 2_000;

/** Waits for fonts, images and a pause in DOM mutations. An endless animation ends the wait at the timeout. */
function waitForStableLayout(page: Page) {
  return page.evaluate(
    async ([idleMs, timeoutMs]) => {
      let lastMutationTime = performance.now();
      const deadline = lastMutationTime + timeoutMs;
      const observer = new MutationObserver(() => {
        lastMutationTime = performance.now();
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      const isStable = () =>
        performance.now() - lastMutationTime > idleMs &&
        document.fonts.status === 'loaded' &&
        [...document.images].every(
          image => image.complete || image.loading === 'lazy',
        );
      while (!isStable() && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [LAYOUT_IDLE_MS, LAYOUT_TIMEOUT_MS],
  );
}

/** Doubles each text's size, as a phone's font scale does. Returns the undo function. */
async function doubleTextSize(page: Page) {
  const styleHandle = await page.evaluateHandle(() => {
    const rules = [...document.querySelectorAll<HTMLElement>('body *')]
      .filter(
        element =>
          element.matches('input, textarea') ||
          [...element.childNodes].some(node => node instanceof Text),
      )
      .flatMap((element, index) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        if (/ionicons/i.test(fontFamily) || element.closest('svg')) {
          return [];
        }
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * 2) !important;
          line-height: calc(${lineHeight} * 2) !important;
        }`;
      });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  });
  return () => styleHandle.evaluate(style => style.remove());
}

/** Changes the browser's font size setting, which media queries follow too. Returns the undo function. */
async function doubleDefaultFontSize(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  const setFontSize = (standard: number) =>
    devTools.send('Page.setFontSizes', { fontSizes: { standard } });
  await setFontSize(2 * DEFAULT_FONT_SIZE);
  return () => setFontSize(DEFAULT_FONT_SIZE);
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    animations: 'disabled',
  });
}

/** A soft assertion: the test continues, and fails at its end. */
export async function expectNoAxeViolations(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}

/** A soft assertion that every visible control is at least MIN_TARGET_SIZE wide and tall. */
async function expectMinimumTargetSize(page: Page, screenName: string) {
  const descriptions = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          const target = control.closest('label') ?? control;
          const { width, height } = target.getBoundingClientRect();
          const name = control.ariaLabel ?? control.textContent;
          const isSmall = Math.round(Math.min(width, height)) < minSize;
          return isSmall && !control.closest('[inert]')
            ? `${name}: ${width}x${height}`
            : [];
        }),
      MIN_TARGET_SIZE,
    );
  expect.soft(descriptions, `small targets on ${screenName}`).toEqual([]);
}

/**
 * Saves screenshots/NAME-WIDTHxHEIGHT.png at each size and NAME-large-text.png,
 * checks the target sizes and runs axe.
 */
export async function captureScreen(page: Page, name: string) {
  const originalViewport = page.viewportSize()!;
  const isConsole = new URL(page.url()).pathname.startsWith('/console');
  for (const viewport of isConsole ? CONSOLE_VIEWPORTS : PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await saveScreenshot(page, `${name}-${viewport.width}x${viewport.height}`);
    await expectMinimumTargetSize(page, name);
  }
  await expectNoAxeViolations(page, name);
  const restoreTextSize = await (isConsole
    ? doubleDefaultFontSize(page)
    : doubleTextSize(page));
  await saveScreenshot(page, `${name}-large-text`);
  await restoreTextSize();
  await page.setViewportSize(originalViewport);
}
