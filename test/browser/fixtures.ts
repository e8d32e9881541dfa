import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './app-driver';

export { expect };

/** Provides `app`, and fails a test during which the page logs or throws an error. */
export const test = baseTest.extend<{ app: AppDriver; expectedErrorPattern: RegExp | null }>({
  expectedErrorPattern: [null, { option: true }],
  app: async ({ page, expectedErrorPattern }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new AppDriver(page));
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});
