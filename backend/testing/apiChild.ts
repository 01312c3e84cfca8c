// The other end of `apiInOwnProcess`. Outcome 0 says that it is ready.
import { readConfig } from '../config';
import { openDatabase } from '../db/database';
import { apiInThisProcess, type Order, type Outcome } from './apiUnderTest';

const config = readConfig();
const api = await apiInThisProcess({ config, db: (await openDatabase(config)).db });
const report = (outcome: Outcome): void => void process.send!(outcome);

process.on('message', ({ id, nowMs, request }: Order) => {
  (request ? api.inject(nowMs, request) : api.runJobs(nowMs)).then(
    (response) => report({ id, response: response ?? undefined }),
    (error: unknown) => report({ id, error }),
  );
});
process.on('disconnect', () => process.exit());
report({ id: 0 });
