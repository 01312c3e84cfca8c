import { emailSchema } from '@ows/core/contract/api/accounts';
import type { Command } from 'commander';
import { desc, eq } from 'drizzle-orm';
import * as z from 'zod';
import { eraseAccount } from './accounts/ownData';
import { issueResetLink } from './accounts/reset';
import { users } from './accounts/tables';
import { findUserByEmail } from './accounts/users';
import { withContext } from './command';
import { parsedBy, printRows } from './commandText';
import { feedback } from './feedback/tables';
import { OperatorError } from './operatorError';
import { addStationCommands } from './stations/commands';

/** An operator passes the link on by hand, which takes longer than a mail. */
const HANDED_LINK_HOURS = 24;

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

export function addOperatorCommands(program: Command): void {
  addAccountCommands(program);
  addStationCommands(program);
}
