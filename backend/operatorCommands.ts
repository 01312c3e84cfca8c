import { emailSchema } from '@ows/core/contract/api/accounts';
import { idSchema } from '@ows/core/contract/fields';
import { type Command, InvalidArgumentError } from 'commander';
import { desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { eraseAccount } from './accounts/ownData';
import { issueResetLink } from './accounts/reset';
import { users } from './accounts/tables';
import { findUserByEmail } from './accounts/users';
import { withContext } from './command';
import { feedback } from './feedback/tables';
import { OperatorError } from './operatorError';
import { photoReports, photos } from './photos/tables';
import { restoreStation } from './stations/changes';
import { stationReports, stations } from './stations/tables';

/** An operator passes the link on by hand, which takes longer than a mail. */
const HANDED_LINK_HOURS = 24;

const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value => {
    const parsed = schema.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
    return parsed.data;
  };

/** One JSON object a line, which also keeps athletes' text from steering the terminal. */
function printRows(rows: readonly object[], whenEmpty: string): void {
  if (rows.length === 0) console.error(whenEmpty);
  for (const row of rows) console.log(JSON.stringify(row));
}

const noAccount = (email: string): OperatorError => new OperatorError(`No account has the email ${email}.`);

function addAccountCommands(program: Command): void {
  program
    .command('accounts:reset-link')
    .description(`print a password reset link that works once, within ${HANDED_LINK_HOURS} hours`)
    .argument('<email>', "the account's email", parsedBy(emailSchema))
    .action(async (email: string) => {
      const link = await withContext((context) => issueResetLink(context, email, HANDED_LINK_HOURS * 60));
      if (!link) throw noAccount(email);
      console.log(link);
    });

  program
    .command('accounts:delete')
    .description('delete an account with its rows and photos, as "Delete my data" does')
    .argument('<email>', "the account's email", parsedBy(emailSchema))
    .requiredOption('--yes', 'confirm, as this cannot be undone')
    .action((email: string) =>
      withContext(async (context) => {
        const user = await findUserByEmail(context.db, email);
        if (!user) throw noAccount(email);
        const { RESOURCES } = await import('./resources');
        await eraseAccount(context, RESOURCES, user.id);
        console.log(`Deleted the account of ${email}.`);
      }),
    );

  program
    .command('feedback:list')
    .description('print feedback, newest first')
    .option('--limit <count>', 'how many messages', parsedBy(z.coerce.number().int().positive()), 50)
    .action(async ({ limit }: { limit: number }) => {
      const rows = await withContext(({ db }) =>
        db
          .select({
            at: feedback.createdAt,
            from: users.displayName,
            email: users.email,
            message: feedback.message,
          })
          .from(feedback)
          .innerJoin(users, eq(users.id, feedback.userId))
          .orderBy(desc(feedback.createdAt))
          .limit(limit),
      );
      printRows(rows, 'No feedback yet.');
    });
}

function addModerationCommands(program: Command): void {
  program
    .command('stations:removed')
    .description('print the stations that reports have removed, with the reasons')
    .action(async () => {
      const { reason, note } = stationReports;
      const reports = sql`array_remove(array_agg(nullif(concat_ws(': ', ${reason}, ${note}), '')), null)`;
      const rows = await withContext(({ db }) =>
        db
          .select({ id: stations.id, name: stations.name, removedAt: stations.updatedAt, reports })
          .from(stations)
          .leftJoin(stationReports, eq(stationReports.stationId, stations.id))
          .where(eq(stations.status, 'removed'))
          .groupBy(stations.id)
          .orderBy(desc(stations.updatedAt)),
      );
      printRows(rows, 'No station is removed.');
    });

  program
    .command('stations:restore')
    .description("undo a station's removal and clear its reports")
    .argument('<id>', 'from stations:removed', parsedBy(idSchema))
    .action(async (id: string) => {
      const restored = await withContext((context) => restoreStation(context, id));
      console.log(restored ? 'Restored.' : 'This station is not removed, so nothing changed.');
    });

  program
    .command('photos:hidden')
    .description('print the photos that reports have hidden, with their files under MEDIA_DIR')
    .action(async () => {
      const rows = await withContext(({ db }) => db.select().from(photos).where(eq(photos.hidden, true)));
      printRows(rows, 'No photo is hidden.');
    });

  program
    .command('photos:restore')
    .description('show a hidden photo again and clear its reports')
    .argument('<id>', 'from photos:hidden', parsedBy(idSchema))
    .action((id: string) =>
      withContext(async ({ db }) => {
        await db.delete(photoReports).where(eq(photoReports.photoId, id));
        const shown = await db.update(photos).set({ hidden: false }).where(eq(photos.id, id)).returning();
        if (shown.length === 0) throw new OperatorError('This photo was not found.');
        console.log('Restored.');
      }),
    );
}

export function addOperatorCommands(program: Command): void {
  addAccountCommands(program);
  addModerationCommands(program);
}
