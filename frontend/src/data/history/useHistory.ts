import { useCallback, useEffect, useState } from 'react';
import { useOwner } from '../owner';
import { workouts } from '../workouts';

export type LiveHistory<T> = { reload: () => void } & (
  { status: 'ready'; data: T } | { status: 'loading' | 'failed'; data: undefined }
);

/**
 * The answer of a query on history, kept up to date. The query is a module-level function, and its
 * arguments are JSON.
 */
export function useHistory<Args extends unknown[], T>(
  query: (...args: Args) => Promise<T>,
  ...args: Args
): LiveHistory<T> {
  const { owner } = useOwner();
  const question = JSON.stringify({ owner, args });
  const [answer, setAnswer] = useState<{ question: string; result: { data: T } | null }>();
  const [round, setRound] = useState(0);
  const reload = useCallback(() => setRound((count) => count + 1), []);

  useEffect(() => {
    let [isWanted, isReading, isStale] = [true, false, false];
    // A bulk write announces thousands of changes, and needs one more reading.
    async function read(): Promise<void> {
      isStale = true;
      if (isReading) return;
      isReading = true;
      while (isStale && isWanted) {
        isStale = false;
        const result = await query(...(JSON.parse(question) as { args: Args }).args).then(
          (data) => ({ data }),
          () => null,
        );
        if (isWanted && useOwner.getState().owner === owner) setAnswer({ question, result });
      }
      isReading = false;
    }
    void read();
    const unsubscribe = workouts.subscribe(read);
    return () => {
      isWanted = false;
      unsubscribe();
    };
  }, [query, owner, question, round]);

  if (answer?.question !== question) return { status: 'loading', data: undefined, reload };
  return answer.result
    ? { status: 'ready', data: answer.result.data, reload }
    : { status: 'failed', data: undefined, reload };
}
