import { test as base, expect } from '@playwright/test';
import { skipOnboarding } from './store';

export { expect };

/** Starts past onboarding unless `test.use({ onboarded: false })`, and fails on an uncaught page error. */
export const test = base.extend<{ onboarded: boolean }>({
  onboarded: [true, { option: true }],
  context: async ({ context, onboarded }, use) => {
    const errors: string[] = [];
    context.on('weberror', (error) => errors.push(error.error().stack || error.error().message));
    if (onboarded) await skipOnboarding(context);
    await use(context);
    expect(errors).toEqual([]);
  },
});
