import { deleteMe, exportMyData } from '@ows/core/contract/api/accounts';
import { eq } from 'drizzle-orm';
import { handle } from '../http/handler';
import type { Resource } from '../resource';
import type { Context } from '../services';
import { users } from './tables';

export async function eraseAccount(
  context: Context,
  resources: readonly Resource[],
  userId: string,
): Promise<void> {
  await context.db.transaction(async (db) => {
    // The lock makes writes in flight either finish first or fail on their foreign key.
    await db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    for (const { beforeErase } of resources) await beforeErase?.({ ...context, db }, userId);
    await db.delete(users).where(eq(users.id, userId));
  });
  for (const { afterErase } of resources) await afterErase?.(context, userId);
}

/** The export and the deletion of everything that the given resources hold about an athlete. */
export function ownDataResource(resources: readonly Resource[]): Resource {
  return {
    handlers: [
      handle(exportMyData, async (call) => {
        const parts: Record<string, unknown> = { exportedAt: call.now };
        for (const { exportFor } of resources) Object.assign(parts, await exportFor?.(call, call.userId));
        return parts;
      }),
      handle(deleteMe, (call) => eraseAccount(call, resources, call.userId)),
    ],
  };
}
