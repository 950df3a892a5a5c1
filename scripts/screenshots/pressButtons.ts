import type { Page } from 'playwright-core';

/** Takes the last match of each name, because the screens beneath the visible one stay in the document. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}
