import { Readable } from 'node:stream';
import { deleteMe, exportMyData } from '@ows/core/contract/api/accounts';
import { eq } from 'drizzle-orm';
import { type Call, handle, RawJson } from '../http/handler';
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

const isPaged = (part: unknown): part is AsyncIterable<unknown[]> => Symbol.asyncIterator in Object(part);

async function* arrayText(pages: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const page of pages) {
    yield separator + JSON.stringify(page).slice(1, -1);
    separator = ',';
  }
  yield ']';
}

/** An account can hold 300 MB, so it leaves piece by piece, as fast as the caller reads. */
async function* exportText(
  call: Call<typeof exportMyData>,
  resources: readonly Resource[],
): AsyncGenerator<string> {
  const parts: Record<string, unknown> = {};
  for (const { exportFor } of resources) Object.assign(parts, await exportFor?.(call, call.userId));
  yield `{"exportedAt":"${call.now}"`;
  for (const [name, part] of Object.entries(parts)) {
    yield `,"${name}":`;
    yield* isPaged(part) ? arrayText(part) : [JSON.stringify(part)];
  }
  yield '}';
}

/** The export and the deletion of everything that the given resources hold about an athlete. */
export function ownDataResource(resources: readonly Resource[]): Resource {
  return {
    handlers: [
      handle(
        exportMyData,
        async (call) => new RawJson(Readable.from(exportText(call, resources), { objectMode: false })),
      ),
      handle(deleteMe, (call) => eraseAccount(call, resources, call.userId)),
    ],
  };
}
