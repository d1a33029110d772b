// Finds controls by the names that a screen reader would give them. A string must match in full.
import type { Locator, Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
