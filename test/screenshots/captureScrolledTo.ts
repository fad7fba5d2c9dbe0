import type { Locator } from '@playwright/test';
import { captureScreen } from '../e2e/support/fixtures';

/** Captures the screen with `subject` scrolled into view at every viewport and text size. */
export async function captureScrolledTo(subject: Locator, name: string) {
  const observer = await subject.evaluateHandle(element => {
    const resizeObserver = new ResizeObserver(() =>
      element.scrollIntoView({ block: 'center' }),
    );
    resizeObserver.observe(element);
    resizeObserver.observe(document.body);
    return resizeObserver;
  });
  await captureScreen(subject.page(), name);
  await observer.evaluate(resizeObserver => resizeObserver.disconnect());
}
