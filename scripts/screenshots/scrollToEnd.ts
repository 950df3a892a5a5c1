import type { Page } from 'playwright-core';

const SCROLL_DISTANCE_PX = 100_000;

/** Scrolls the view under the window's centre. Content that fits stays as it is. */
export async function scrollToEnd(page: Page): Promise<void> {
  await page.locator('body').hover();
  await page.mouse.wheel(0, SCROLL_DISTANCE_PX);
}
