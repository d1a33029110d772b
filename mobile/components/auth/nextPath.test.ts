import { expect, test } from 'vitest';
import { nextPath } from './nextPath';

test.each(['/', '/join/ABC234', '/invite/a-b_c', '/round/1f-2e/score?hole=3'])('follows %s', (path) => {
  expect(nextPath(path)).toBe(path);
});

test.each([
  undefined,
  ['/friends'],
  'https://example.com',
  '//example.com',
  '/\\example.com',
  '/\t/example.com',
  'javascript:alert(1)',
  '/sign-in?next=/friends',
])('goes Home in place of %j', (path) => {
  expect(nextPath(path)).toBe('/');
});
