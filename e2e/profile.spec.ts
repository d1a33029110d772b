import { signInAs } from './support/accounts';
import { button, field } from './support/find';
import { expect, expectAccessible, screenshots, test } from './support/test';

test('name, home club, handicap and theme are edited and kept', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const page = await phone({ user: ana, path: '/profile' });
  await field(page, 'Name').fill('<b>José</b> O’Neil 李');
  await field(page, 'Home club').fill('Pine Hill');
  await field(page, 'Handicap').fill('55');
  await button(page, 'Save').click();
  await expect(field(page, 'Handicap')).toHaveAccessibleDescription(/0 to 54/);
  await field(page, 'Handicap').fill('12,4');
  await button(page, 'Save').click();
  await expect(page.getByText('<b>José</b> O’Neil 李')).toBeVisible();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await expectAccessible(page);
  await screenshots(page, 'profile');

  const otherPhone = await phone({ user: ana, path: '/profile' });
  await expect(field(otherPhone, 'Home club')).toHaveValue('Pine Hill');
  await expect(field(otherPhone, 'Handicap')).toHaveValue('12.4');
});

test('one tap signs out, and the next person sees nothing of the last', async ({ api, phone }) => {
  const [ana, ben] = [await api.signUp('Ana'), await api.signUp('Ben')];
  const page = await phone({ user: ana, path: '/profile' });
  await button(page, 'Sign out').click();
  await signInAs(page, ben.email);
  await expect(button(page, 'New round')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(field(page, 'Name')).toHaveValue('Ben');
  await expect(api.call(ana, 'GET', '/me')).rejects.toThrow('401');
});

test('signing out warns first while a change is unsent', async ({ api, phone }) => {
  const ana = await api.signUp('Ana');
  const round = await api.createRound(ana);
  const page = await phone({ user: ana, path: `/round/${round.id}/score` });
  await expect(page.getByTestId('key-4')).toBeVisible();
  await page.routeWebSocket(/\/ws/, (socket) => socket.close());
  await page.route('**/rounds/*/changes', (route) => route.abort());
  await page.reload();
  await page.getByTestId('key-4').click();
  await expect(page.getByTestId('score-Ana')).toHaveText('4');
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change not sent yet')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page).toHaveURL('/sign-in');
});

test('a deletion that fails says so and stays signed in; one that works leaves nothing on the phone', async ({
  api,
  phone,
}) => {
  const ana = await api.signUp('Ana Quill');
  const round = await api.createRound(ana, {
    players: [{ playerId: 'A', name: ana.name, userId: ana.id }, 'Ben'],
  });
  const page = await phone({ user: ana, path: `/round/${round.id}/score` });
  await expect(page.getByTestId('key-4')).toBeVisible();
  await page.goto('/profile');
  const deleteAccount = async () => {
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
  };
  const failure = { status: 500, json: { error: { key: 'server.error', message: 'Something went wrong' } } };
  await page.route('**/me', (route) =>
    route.request().method() === 'DELETE' ? route.fulfill(failure) : route.continue(),
  );
  await deleteAccount();
  await expect(page.getByText('Your account was not deleted')).toBeVisible();
  await expect(page).toHaveURL('/profile');

  await page.unrouteAll();
  await deleteAccount();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Quill|example\.com|token/);
  await expect(api.call(ana, 'GET', '/me')).rejects.toThrow('401');
});
