// Reads money off the screen.
import type { Locator, Page } from '@playwright/test';

export const sheetOf = (page: Page): Locator => page.getByRole('dialog');

export const stripNet = (page: Page, playerId: string): Locator => page.getByTestId(`net-${playerId}`);

/** "Ben pays Ana $20", for each payment shown. */
export async function paymentsOn(page: Page): Promise<string[]> {
  const rows = await page
    .getByTestId('payments')
    .filter({ visible: true })
    .getByRole('button')
    .allInnerTexts();
  return rows.map((row) => row.replace('›', '').replace(/\s+/g, ' ').trim());
}

/** The dollars that some amounts add up to. */
export async function sumOf(amounts: Locator): Promise<number> {
  const texts = await amounts.allInnerTexts();
  return texts.reduce((sum, text) => sum + Number(text.replace('−', '-').replace(/[$,]/g, '')), 0);
}
