import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useSession } from '@/api/session';
import { confirm } from '@/components/ui/confirm';
import { runs } from '@/data/races';
import { submitResult } from '@/sync/raceUploads';
import { installFakeNetwork } from '@/testing/fakeNetwork';
import { sessionOf } from '@/testing/launchApi';
import { Submission } from './Submission';

jest.mock('expo-router', () => ({ router: {} }));
jest.mock('@/components/ui/confirm', () => ({ confirm: jest.fn(async () => false) }));
jest.mock('@/sync/raceUploads', () => ({ submitResult: jest.fn(async () => undefined) }));

installFakeNetwork();

test.each([
  { uploaded: false, locked: false, asks: true },
  { uploaded: true, locked: false, asks: true },
  // As a restored export leaves it.
  { uploaded: false, locked: true, asks: true },
  { uploaded: true, locked: true, asks: false },
])('submitting on a private run asks before it uploads or locks it: %j', async ({ asks, ...state }) => {
  jest.clearAllMocks();
  const run = { ...simulatedRun(numberedId(1)), visibility: 'private', mine: true, ...state };
  const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
  useSession.setState(sessionOf('ann'));
  await runs.put(run);
  const client = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <Submission attempt={{ ...attempt, uploaded: false, refusal: null }} track={track} />
    </QueryClientProvider>,
  );
  await act(() => runs.get(run.id));
  await act(async () => fireEvent.press(screen.getByTestId('submit-result')));
  expect([confirm.mock.calls.length, submitResult.mock.calls.length]).toEqual(asks ? [1, 0] : [0, 1]);
});
