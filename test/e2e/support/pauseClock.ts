import type { Page } from '@playwright/test';
import { MINUTE_MS } from '../../../core/time';

/** Stops the page's timers and animations. `pauseAt` rejects a past time, so the clock jumps ahead. */
export function pauseClock(page: Page) {
  return page.clock.pauseAt(Date.now() + MINUTE_MS);
}
