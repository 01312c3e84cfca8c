import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/api/session';
import { confirm } from '@/components/ui/confirm';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { sessionOf } from '@/testing/launchApi';
import { CredentialsScreen } from './CredentialsScreen';
import { ResetScreen } from './ResetScreen';
import { SignInScreen } from './SignInScreen';

jest.mock('@/api/address', () => ({ API_ORIGIN: 'https://stations.test' }));
jest.mock('@/components/ui/confirm', () => ({ confirm: jest.fn() }));
jest.mock('@/components/ui/useLeaveGuard', () => ({ useLeaveGuard: () => undefined }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => undefined,
}));
jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: () => undefined },
  useLocalSearchParams: () => ({ token: 'link' }),
}));

const network = installFakeNetwork();
const WAIT = { timeout: 20_000 };
const invited = sessionOf('ann');
const withEmail = { ...invited.profile, email: 'ann@example.org' };

function fillAndSubmit() {
  const email = screen.queryByTestId('email');
  if (email) fireEvent.changeText(email, withEmail.email);
  fireEvent.changeText(screen.getByTestId('password'), 'correct horse');
  fireEvent.press(screen.getByTestId('submit'));
}

beforeEach(() => {
  jest.mocked(confirm).mockReset();
  network.requests.length = 0;
  useSession.setState(invited);
});

describe.each([
  ['a reset link', ResetScreen],
  ['signing in', SignInScreen],
])('%s', (_, Screen) => {
  async function submit() {
    network.answer = () => ({ status: 200, body: sessionOf('bo') });
    render(<Screen />);
    fillAndSubmit();
    await waitFor(() => expect(confirm.mock.calls.length + network.requests.length).not.toBe(0), WAIT);
    await waitFor(() => expect(screen.getByTestId('submit')).not.toBeBusy(), WAIT);
    return useSession.getState().token;
  }

  test('keeps an account that has no other way in, when the athlete says so', async () => {
    confirm.mockResolvedValue(false);
    expect([await submit(), network.requests]).toEqual([invited.token, []]);
  });

  test('leaves that account once the athlete agrees', async () => {
    confirm.mockResolvedValue(true);
    expect(await submit()).toBe('bo-token');
  });

  test('asks nothing of an account with an email', async () => {
    useSession.setState({ profile: withEmail });
    expect([await submit(), confirm.mock.calls]).toEqual(['bo-token', []]);
  });
});

test('a password that an unanswered save has set is asked for, where the form had no field for it', async () => {
  const message = 'This is not your current password.';
  network.answer = ({ method }) =>
    method === 'GET'
      ? { status: 200, body: withEmail }
      : { status: 403, body: { code: 'wrongPassword', message, field: 'currentPassword' } };
  render(<CredentialsScreen />);
  fillAndSubmit();
  expect(await screen.findByText(message, {}, { timeout: 5000 })).toBeTruthy();
  expect(screen.getByTestId('currentPassword')).toBeTruthy();
});
