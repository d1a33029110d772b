// The app's real routes, store and screens, on a phone with no signal.
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Alert, BackHandler } from 'react-native';
import { cachedRounds } from '@/lib/round/actions';
import { signIn, signOut } from '@/lib/session/actions';

// The router's test helper runs on fake timers, and the app's retries must not outlive the tests.
jest.useFakeTimers();

jest.mock('expo-contacts', () => ({
  getPermissionsAsync: async () => ({ granted: false, status: 'denied' }),
}));

jest.mock('@/components/alerts/AlertsHost', () => ({ AlertsHost: () => null }));

const ANA = {
  id: 'ana',
  name: 'Ana Diaz',
  phone: '+14155550132',
  email: 'ana@example.com',
  homeClub: 'Old Mill',
  handicap: 12.5,
};

const open = (initialUrl) => renderRouter(`${__dirname}/../../app`, { initialUrl });
async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(async () => {
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  global.WebSocket = class {
    close() {}
  };
  await signOut();
});

test('a signed-out visitor is sent to sign in, carrying the path', async () => {
  open('/round/r1/card');
  await waitFor(() => expect(screen).toHavePathname('/sign-in'));
  expect(screen).toHaveSearchParams({ next: '/round/r1/card' });
});

test('a round is set up with no signal, and is then on Home', async () => {
  await signIn({ token: 'token', user: ANA });
  open('/');
  await press('New round');
  await press('Players');
  expect(await screen.findByText('You · 12.5 plays as 13')).toBeOnTheScreen();
  type('Name', 'Ben');
  type('Phone (optional)', '(415) 555-0199');
  await press('Add');
  await press('Add Ben without checking');
  await press('Games');
  await press(/^Nassau/);
  fireEvent.press(screen.getByRole('radio', { name: 'Net' }));
  expect(screen.getByText('Ben needs a handicap for net Nassau')).toBeOnTheScreen();
  await press('Add Nassau');
  await screen.findByRole('button', { name: /^Edit Nassau, Ana v Ben/ });
  await press('Lobby');

  expect(await screen.findByRole('button', { name: /^Start/ })).toBeDisabled();
  expect(cachedRounds()).toMatchObject([
    {
      courseName: 'Old Mill',
      players: [{ handicap: 13 }, { name: 'Ben', kind: 'placeholder' }],
      games: [{ type: 'nassau', net: true }],
    },
  ]);
  await press('Home');
  expect(await screen.findByRole('button', { name: /^Back to the lobby: Old Mill/ })).toBeOnTheScreen();
});

test('the system’s Back goes back a step, and clearing the set-up asks first', async () => {
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  const alert = jest.spyOn(Alert, 'alert');
  await signIn({ token: 'token', user: { ...ANA, id: 'another' } });
  open('/new-round');
  fireEvent.changeText(await screen.findByLabelText('Course name'), 'Seaview');
  await press('Players');
  await screen.findByText('Step 2 of 3');
  act(() => void backListeners.mock.lastCall[1]());
  expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Seaview');

  await press('Clear this set-up');
  expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Seaview');
  await act(async () => alert.mock.lastCall[2].find(({ text }) => text === 'Discard').onPress());
  expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Old Mill');
});
