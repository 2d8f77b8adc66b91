import { accountCalls } from '@attendance/contract';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
} from '@playwright/test';
import { join } from 'node:path';
import { prepareDemo } from '../../apps/server/src/entry/demo/demo';
import {
  PASSWORD,
  newCompany,
  setTime,
  startServer,
  type Actor,
} from '../../apps/server/test/support/world';
import { shareClock } from './browser-clock';
import { Phone } from './phone';

export { expect, PASSWORD };
export { expectAccessible } from './accessibility';
export type { Phone };

interface Fixtures {
  /** When the test starts, in WIB. */
  now: string;
  /** Also seed the demo company and offer its accounts. */
  demo: boolean;
  server: Awaited<ReturnType<typeof startServer>>;
  company: Awaited<ReturnType<typeof newCompany>>;
  /** Sets the server's clock and every browser's. They then run on. */
  travelTo(time: string): Promise<void>;
  newPhone(options?: BrowserContextOptions): Promise<Phone>;
  phone: Phone;
  /** Signs `page` in to the back office, and opens a path under /office/. */
  openOffice(actor: Actor, path?: string): Promise<void>;
}

const PAGES = join(import.meta.dirname, '../../dist');
const PHONE_SCREEN = { width: 390, height: 844 };

/** Gives a browser the server's time, and collects the errors that its pages do not catch. */
async function adopt(context: BrowserContext, crashes: string[]) {
  await shareClock(context);
  context.on('weberror', error => crashes.push(error.error().stack));
}

export const test = base.extend<Fixtures>({
  now: ['2027-03-01 07:55', { option: true }],
  demo: [false, { option: true }],

  async server({ now, demo }, use) {
    setTime(now);
    const server = await startServer(
      { pages: PAGES, preview: true },
      demo ? prepareDemo : undefined,
    );
    await use(server);
    await server.close();
    setTime();
  },

  baseURL: ({ server }, use) => use(server.url),

  company: async ({ server, now }, use) =>
    use(await newCompany(server, { now })),

  async context({ context, server: _started }, use) {
    const crashes = [];
    await adopt(context, crashes);
    await use(context);
    expect(crashes).toEqual([]);
  },

  travelTo: ({ browser }, use) =>
    use(async time => {
      setTime(time);
      for (const context of browser.contexts()) await shareClock(context);
    }),

  async newPhone({ browser, server }, use) {
    const contexts = [];
    const crashes = [];
    await use(async options => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: PHONE_SCREEN,
        ...options,
      });
      contexts.push(context);
      await adopt(context, crashes);
      return new Phone(await context.newPage());
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),

  openOffice: ({ page }, use) =>
    use(async (actor, path = '') => {
      const data = { email: actor.employee.email, password: PASSWORD };
      await expect(
        await page.request.post(accountCalls.signInOffice.path, { data }),
      ).toBeOK();
      await page.goto(`/office/${path}`);
    }),
});
