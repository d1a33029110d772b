// Looks over the screen that a page is showing, in both themes.
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { ThemeName } from '../../mobile/lib/theme/tokens';
import { SIZES, THEME_KEY } from './phone';

/** Changes the theme as another tab would, so the screen keeps its state. */
async function showTheme(page: Page, theme: ThemeName): Promise<void> {
  await page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      dispatchEvent(new StorageEvent('storage', { key }));
    },
    [THEME_KEY, theme],
  );
  await page.waitForFunction((name) => document.documentElement.style.colorScheme === name, theme);
}

async function inBothThemes(page: Page, look: (theme: ThemeName) => Promise<void>): Promise<void> {
  const shown = await page.evaluate(() => document.documentElement.style.colorScheme);
  for (const theme of shown === 'light' ? (['dark', 'light'] as const) : (['light', 'dark'] as const)) {
    await showTheme(page, theme);
    // A half-faded sheet would be judged, or pictured, as faint.
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          (motion) => motion.playState !== 'running' || motion.effect?.getTiming().iterations === Infinity,
        ),
    );
    await look(theme);
  }
}

export function expectAccessible(page: Page): Promise<void> {
  return inBothThemes(page, async (theme) => {
    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
      .analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(found, `axe violations in the ${theme} theme`).toEqual([]);
  });
}

/** With SCREENSHOTS set to a folder, writes NAME-THEME-WIDTH.png there for both themes and sizes. */
export async function screenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  const viewport = page.viewportSize() ?? SIZES.regular;
  await inBothThemes(page, async (theme) => {
    for (const size of Object.values(SIZES)) {
      await page.setViewportSize(size);
      await page.screenshot({ path: join(folder, `${name}-${theme}-${size.width}.png`) });
    }
  });
  await page.setViewportSize(viewport);
}
