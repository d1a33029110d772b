import { expect, test } from 'vitest';
import { PALETTES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [lighter, darker] = [luminance(one), luminance(other)].sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(PALETTES))('every %s text tone reads at 4.5:1 on every ground', (_name, colors) => {
  for (const tone of ['text', 'secondary', 'faint', 'accent', 'win', 'loss']) {
    for (const ground of ['page', 'bar', 'card', 'raised', 'tint']) {
      expect(contrast(colors[tone], colors[ground]), `${tone} on ${ground}`).toBeGreaterThanOrEqual(4.5);
    }
  }
  expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
});
