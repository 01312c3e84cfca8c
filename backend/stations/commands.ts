import { emailSchema } from '@ows/core/contract/api/accounts';
import { idSchema } from '@ows/core/contract/fields';
import type { Command } from 'commander';
import { and, desc, eq, sql, TransactionRollbackError } from 'drizzle-orm';
import * as z from 'zod';
import { withContext } from '../command';
import { parsedBy, printRows } from '../commandText';
import type { Db } from '../db/database';
import { OperatorError } from '../operatorError';
import type { Context } from '../services';
import { findStation } from './changes';
import { aliasOf, readHistory, removeStation, restoreStation, setBarred } from './moderation';
import { POST_KINDS, restorePosts } from './posts';
import { stationHistory, stationReports, stations } from './tables';
import { entriesIn, type Scope, undo, type Undone } from './undo';

const ACCOUNT_HELP = 'emails, account ids, or aliases from stations:history';
const parseAccount = parsedBy(z.union([idSchema, emailSchema], 'Give an email, an account id or an alias.'));
const collectAccount = (text: string, earlier: string[] = []): string[] => [...earlier, parseAccount(text)];
// A time without its zone would be a guess, and a wrong guess undoes hours of honest work.
const parseTime = parsedBy(
  z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      'Give a time with its zone, such as 2030-06-01T08:00Z.',
    )
    .transform((text) => new Date(text).toISOString()),
);

interface ScopeOptions {
  account?: string[];
  since?: string;
}

function withScopeOptions(command: Command): Command {
  return command
    .option('--account <accounts...>', ACCOUNT_HELP, collectAccount)
    .option('--since <time>', 'such as 2030-06-01T08:00Z', parseTime);
}

const aliasesOf = (db: Db, accounts: string[]): Promise<string[]> =>
  Promise.all(accounts.map((account) => aliasOf(db, account)));

async function scopeOf(db: Db, { account, since }: ScopeOptions): Promise<Scope> {
  return { since, aliases: account && (await aliasesOf(db, account)) };
}

async function runUndo(context: Context, scope: Scope, dryRun = false): Promise<Undone | undefined> {
  let undone: Undone | undefined;
  await context.db
    .transaction(async (db) => {
      undone = await undo({ ...context, db }, scope);
      if (dryRun) db.rollback();
    })
    .catch((error: unknown) => {
      if (!(error instanceof TransactionRollbackError)) throw error;
    });
  return undone;
}

function addHistoryCommands(program: Command): void {
  withScopeOptions(program.command('stations:history'))
    .description('print the changes to one station or to all, newest first')
    .argument('[id]', "a station's id", parsedBy(idSchema))
    .option('--limit <count>', 'how many changes', parsedBy(z.coerce.number().int().positive()), 200)
    .action(async (id: string | undefined, options: ScopeOptions & { limit: number }) => {
      const rows = await withContext(async ({ db }) => {
        const ofStation = id ? eq(stationHistory.stationId, (await findStation(db, id)).id) : undefined;
        return readHistory(db, [ofStation, entriesIn(await scopeOf(db, options))], options.limit);
      });
      printRows(rows, 'No changes.');
    });

  withScopeOptions(program.command('stations:undo'))
    .description('undo all that some accounts did to stations, or all that athletes did since a time')
    .option('--dry-run', 'only count what would change')
    .action(async (options: ScopeOptions & { dryRun?: boolean }) => {
      if (!options.account && !options.since) throw new OperatorError('Give --account, --since or both.');
      const undone = await withContext(async (context) =>
        runUndo(context, await scopeOf(context.db, options), options.dryRun),
      );
      console.log(JSON.stringify(undone));
      if (options.dryRun) console.error('Nothing was changed.');
    });

  program
    .command('accounts:bar')
    .description('keep accounts from changing the map. Their training is not touched')
    .argument('<accounts...>', ACCOUNT_HELP, collectAccount)
    .option('--lift', 'let them contribute again')
    .action(async (accounts: string[], { lift }: { lift?: boolean }) => {
      await withContext(async (context) => setBarred(context, await aliasesOf(context.db, accounts), !lift));
      console.log(lift ? 'The bar is lifted.' : 'Barred. What they have done stays until stations:undo.');
    });
}

function addRemovalCommands(program: Command): void {
  program
    .command('stations:removed')
    .description('print the stations that are off the map, with the reasons that athletes reported')
    .action(async () => {
      const { reason, note, stationId, dismissed } = stationReports;
      const reports = sql`array_remove(array_agg(nullif(concat_ws(': ', ${reason}, ${note}), '')), null)`;
      const rows = await withContext(({ db }) =>
        db
          .select({ id: stations.id, name: stations.name, removedAt: stations.updatedAt, reports })
          .from(stations)
          .leftJoin(stationReports, and(eq(stationId, stations.id), eq(dismissed, false)))
          .where(eq(stations.status, 'removed'))
          .groupBy(stations.id)
          .orderBy(desc(stations.updatedAt)),
      );
      printRows(rows, 'No station is removed.');
    });

  program
    .command('stations:remove')
    .description('take a station off the map')
    .argument('<id>', "the station's id", parsedBy(idSchema))
    .action(async (id: string) => {
      await withContext((context) => removeStation(context, id));
      console.log('Removed.');
    });

  program
    .command('stations:restore')
    .description("undo a station's removal. Those who reported it cannot do so again")
    .argument('<id>', 'from stations:removed', parsedBy(idSchema))
    .action(async (id: string) => {
      const restored = await withContext((context) => restoreStation(context, id));
      console.log(restored ? 'Restored.' : 'This station is not removed, so nothing changed.');
    });
}

function addPostCommands(program: Command): void {
  for (const kind of POST_KINDS) {
    const { name, posts } = kind;
    program
      .command(`${name}s:hidden`)
      .description(`print the ${name}s that reports or an undo have hidden`)
      .action(async () => {
        const rows = await withContext(({ db }) => db.select().from(posts).where(eq(posts.hidden, true)));
        printRows(rows, `No ${name} is hidden.`);
      });

    program
      .command(`${name}s:restore`)
      .description(`show a hidden ${name} again and dismiss its reports`)
      .argument('<id>', `from ${name}s:hidden`, parsedBy(idSchema))
      .action((id: string) =>
        withContext(async (context) => {
          const found = await context.db.$count(posts, eq(posts.id, id));
          if (found === 0) throw new OperatorError(`This ${name} was not found.`);
          await restorePosts(context, kind, [id]);
          console.log('Restored.');
        }),
      );
  }
}

export function addStationCommands(program: Command): void {
  addHistoryCommands(program);
  addRemovalCommands(program);
  addPostCommands(program);
}
