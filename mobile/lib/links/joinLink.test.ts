import { personalInvitation, roundInvitation } from '@carryover/core/round/invitation';
import { expect, test } from 'vitest';
import { linkInText, linkInUrl } from './joinLink';

const inviteToken = '0123456789abcdef0123456789abcdef';

test('an invitation can be pasted whole, whatever the course is called', () => {
  const url = 'https://golf.example.com/join/K7M2QX';
  expect(linkInText(roundInvitation('Dress code STRICT Links', 'K7M2QX', url))).toEqual({ code: 'K7M2QX' });
  const personal = personalInvitation('Sam', `http://192.168.1.9:3000/invite/${inviteToken}`, 'Old Mill');
  expect(linkInText(personal)).toEqual({ inviteToken });
});

test.each([
  'BURGER',
  'https://example.com/menu',
  'WIFI:S:Club;T:WPA;P:birdie;;',
  '/sign-in',
  '/join/K7M2',
  '/join/',
  '/invite/abc',
])('%s is not one of our links', (text) => expect(linkInUrl(text)).toBeNull());
