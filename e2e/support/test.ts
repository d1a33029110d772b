// Playwright's `test`, with a real server for each worker and phones that are watched for faults.
import { test as base, expect, type Page } from '@playwright/test';
import { Api } from './api';
import { openPhone, type PhoneOptions } from './phone';
import { startServer, type TestServer } from './server';

interface Fixtures {
  api: Api;
  /** Opens one more phone. The test fails if its page throws, or asks any other host for anything. */
  phone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  api: ({ server }, use) => use(new Api(server.url)),

  async phone({ browser, server }, use) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (options) => {
      const page = await openPhone(browser, server.url, {
        ...options,
        onFault: (fault) => faults.push(fault),
      });
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults, 'page errors and requests to other hosts').toEqual([]);
  },
});

export { expect };
export { expectAccessible, screenshots } from './inspect';
