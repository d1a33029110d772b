import { randomUUID } from 'node:crypto';
import { mailAfter } from '../backend/test/mail';
import { fillSignUp, signInAs } from './support/accounts';
import { newPhoneNumber, PASSWORD } from './support/api';
import { button, field } from './support/find';
import { expect, expectAccessible, screenshots, test } from './support/test';

test('acceptance 1: a fresh sign-up leads to an empty Home, and survives a reload', async ({ phone }) => {
  const page = await phone();
  await expect(page).toHaveURL('/sign-in');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'sign-in');
  await button(page, 'Create an account').click();
  await expect(field(page, 'Home club')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'sign-up');
  await fillSignUp(page);
  const empty = page.getByText('No rounds yet — start one or join with a code.');
  await expect(empty).toBeVisible();
  await page.reload();
  await expect(empty).toBeVisible();
});

test('a mistake shows beside its field, and the form keeps what was typed', async ({ api, phone }) => {
  const taken = await api.signUp('Ana');
  const page = await phone({ path: '/sign-up?name=Sam', size: 'small' });
  await expect(field(page, 'Name')).toHaveValue('Sam');
  await fillSignUp(page, { phone: '555-0132', email: 'sam@example', password: 'short' });
  await expect(field(page, 'Phone')).toHaveAccessibleDescription(/area code/);
  await expect(field(page, 'Phone')).toBeFocused();
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/such as/);
  await expect(field(page, 'Password')).toHaveAccessibleDescription('Use at least 8 characters');
  await screenshots(page, 'sign-up-errors');

  await fillSignUp(page, { email: taken.email });
  await expect(field(page, 'Email')).toHaveAccessibleDescription(/has an account/);
  await expect(field(page, 'Password')).toHaveValue(PASSWORD);
});

test('a UK phone reads 07400 123456 as +44', async ({ phone }) => {
  const page = await phone({ path: '/sign-up?next=/profile', context: { locale: 'en-GB' } });
  const digits = newPhoneNumber().slice(-6);
  await fillSignUp(page, { phone: `07400 ${digits}` });
  await expect(page.getByText(`+44 7400 ${digits}`)).toBeVisible();
});

test('signing in forgives case and spaces, names a wrong password, and goes back to the link', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana');
  const page = await phone({ path: '/my-stats' });
  await signInAs(page, ana.email, 'not the password');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await signInAs(page, ` ${ana.email.toUpperCase()} `);
  await expect(page).toHaveURL('/my-stats');
});

test('a `next` outside the app leads Home', async ({ api, phone }) => {
  const page = await phone({ path: '/sign-in?next=//elsewhere.invalid/' });
  await signInAs(page, (await api.signUp('Ana')).email);
  await expect(button(page, 'New round')).toBeVisible();
});

test('a sign-in with no answer shows a spinner, then a retry', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const page = await phone({ path: '/sign-in' });
  await page.route('**/auth/login', () => {}, { times: 1 });
  await signInAs(page, ana.email);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Retry').click({ timeout: 30_000 });
  await expect(button(page, 'New round')).toBeVisible();
});

test('a guest who signs up during a round keeps the seat and its scores', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana);
  const guest = await api.join(null, round, { playerId: 'Ben' });
  await api.score(guest, round, { Ben: [3] });
  const page = await phone({ guest, path: `/sign-up?next=/round/${round.id}/score` });
  await fillSignUp(page, { name: 'Ben Hogan' });
  await expect(page).toHaveURL(`/round/${round.id}/score`);
  await expect
    .poll(async () => (await api.getRound(ana, round)).players[1])
    .toMatchObject({ kind: 'account', name: 'Ben Hogan' });
  await expect(page.getByTestId('score-Ben')).toHaveText('3');
});

test('a forgotten password is reset by the emailed link, once', async ({ api, phone, server }) => {
  const ana = await api.signUp('Ana');
  const page = await phone({ path: '/sign-in' });
  await button(page, 'Forgot password?').click();
  await expect(button(page, 'Email me a link')).toBeVisible();
  await field(page, 'Email').filter({ visible: true }).fill(ana.email);
  await expectAccessible(page);
  const { link } = await mailAfter(server.dataDir, ana.email, () => button(page, 'Email me a link').click());
  await expect(page.getByText('Mail is not set up on this server')).toBeVisible();
  await screenshots(page, 'forgot');

  const choosePassword = async () => {
    await page.goto(link);
    await field(page, 'New password').fill(randomUUID());
    await button(page, 'Save password').click();
  };
  await choosePassword();
  await expect(button(page, 'New round')).toBeVisible();
  await expect(api.call(ana, 'GET', '/me')).rejects.toThrow('401');
  await choosePassword();
  await expect(page.getByText('This link has expired or was already used')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'reset');
});
