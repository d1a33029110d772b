// Gives the page behind the screens, and the browser's own bars, the theme's look.
import { PALETTES, type ThemeName } from './tokens';

export function paintWindow(name: ThemeName): void {
  const { page, accent } = PALETTES[name];
  const { style } = document.documentElement;
  style.colorScheme = name;
  style.setProperty('--page', page);
  style.setProperty('--accent', accent);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', page);
}
