import { numberedId, simulatedRun } from '@ows/core/races/simulate';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useSession } from '@/api/session';
import { queryClient } from '@/data/queryClient';
import { runs } from '@/data/races';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { sessionOf } from '@/testing/launchApi';
import { NewChallengeScreen } from './NewChallengeScreen';

const shared = (number, title) => ({ ...simulatedRun(numberedId(number)), title, visibility: 'shared' });
const [own, mockNearby] = [shared(1, 'My loop'), shared(2, "A stranger's loop")];

jest.mock('@/api/address', () => ({ API_ORIGIN: 'https://stations.test' }));
jest.mock('expo-router', () => ({
  router: {},
  useFocusEffect: () => undefined,
  useLocalSearchParams: () => ({ run: mockNearby.id }),
}));

const network = installFakeNetwork();
const WAIT = { timeout: 20_000 };

async function open(answerForRun) {
  network.requests.length = 0;
  network.answer = ({ url }) => {
    if (url.includes(mockNearby.id)) return answerForRun();
    if (url.includes('/friends')) return { status: 200, body: { code: 'ABCD1234', contacts: [] } };
    return url.includes('/runs') ? { status: 200, body: { items: [], next: null } } : { status: 503 };
  };
  useSession.setState(sessionOf('ann'));
  await runs.put({ ...own, mine: true, uploaded: true });
  render(
    <QueryClientProvider client={queryClient}>
      <NewChallengeScreen />
    </QueryClientProvider>,
  );
}

async function expectChallengeOn({ id }) {
  fireEvent.press(await screen.findByTestId('send-challenge', {}, WAIT));
  await waitFor(() => expect(network.requests.find(({ method }) => method === 'PUT')?.body.runId).toBe(id));
}

beforeAll(() =>
  queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity },
    mutations: { gcTime: Infinity },
  }),
);
afterEach(() => queryClient.clear());

test("a challenge goes on the run that it was opened from, though that is in none of the athlete's lists", async () => {
  await open(() => ({ status: 200, body: mockNearby }));
  await expectChallengeOn(mockNearby);
});

test('no other run stands in while that one cannot be loaded', async () => {
  const answers = [{ status: 503 }, { status: 200, body: mockNearby }];
  await open(() => answers.shift());
  fireEvent.press(await screen.findByTestId('retry', {}, WAIT));
  await expectChallengeOn(mockNearby);
});

test('the other runs are offered once that one is gone', async () => {
  await open(() => ({ status: 404 }));
  await expectChallengeOn(own);
});
