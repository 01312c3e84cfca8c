import { randomUUID } from 'node:crypto';
import { type Session, signUp } from '@ows/core/contract/api/accounts';
import {
  type AnyInput,
  type Endpoint,
  type InputOf,
  type ReplyOf,
  urlOf,
} from '@ows/core/contract/api/endpoint';
import type { Page } from '@playwright/test';
import { readStore, seedStore } from './support/store';

export interface Account extends Session {
  userId: string;
  email: string;
  password: string;
  /** Calls the API as this athlete, from outside the browser. Throws unless it succeeds. */
  call: <E extends Endpoint>(endpoint: E, input?: InputOf<E>) => Promise<ReplyOf<E>>;
}

function callerOn(page: Page, token?: string): Account['call'] {
  return async <E extends Endpoint>(endpoint: E, input?: InputOf<E>) => {
    const response = await page.request.fetch(urlOf(endpoint, input as AnyInput), {
      method: endpoint.method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      data: (input as AnyInput | undefined)?.body,
      failOnStatusCode: true,
    });
    return (endpoint.reply && (await response.json())) as ReplyOf<E>;
  };
}

/** A new account on the server. The page stays a guest. */
export async function createAccount(page: Page, displayName = 'Athlete'): Promise<Account> {
  const credentials = { email: `${randomUUID()}@example.org`, password: randomUUID() };
  const session = await callerOn(page)(signUp, { body: { displayName, ...credentials } });
  return { ...session, ...credentials, userId: session.profile.userId, call: callerOn(page, session.token) };
}

/** Signs the page's browser in without the form, as a new account or a given one. Go to a screen after it. */
export async function signIn(page: Page, nameOrAccount: string | Account = 'Athlete'): Promise<Account> {
  const account =
    typeof nameOrAccount === 'string' ? await createAccount(page, nameOrAccount) : nameOrAccount;
  await page.goto('/healthz');
  await seedStore(page, [
    ['owner', account.userId],
    ['session', JSON.stringify({ token: account.token, profile: account.profile })],
  ]);
  return account;
}

/** Signs in through the form, which must be open. */
export async function fillSignIn(
  page: Page,
  { email, password }: Pick<Account, 'email' | 'password'>,
): Promise<void> {
  await page.getByTestId('email').fill(email);
  await page.getByTestId('password').fill(password);
  await page.getByTestId('submit').click();
}

/** The account that the page has signed in to by itself. */
export async function accountOf(page: Page): Promise<Pick<Account, 'userId' | 'call'>> {
  const { token, profile } = JSON.parse(String((await readStore(page)).session)) as Session;
  return { userId: profile.userId, call: callerOn(page, token) };
}
