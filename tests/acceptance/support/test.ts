import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { RunningServer } from './RunningServer';

export const phone = { width: 390, height: 844 };
export const tablet = { width: 1194, height: 834 };

interface Fixtures {
  serverSettings: Record<string, string>;
  server: RunningServer;
  /** Another browser, with storage of its own. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
}

/** Every test gets its own server, and fails if a page throws. */
export const test = base.extend<Fixtures>({
  serverSettings: [{}, { option: true }],
  async server({ serverSettings }, use) {
    const server = await RunningServer.start(serverSettings);
    await use(server);
    await server.dispose();
  },
  baseURL: ({ server }, use) => use(server.url),
  async context({ context }, use) {
    const errors = errorsOf(context);
    await use(context);
    expect(errors).toEqual([]);
  },
  async newDevice({ browser, server }, use) {
    const devices: { context: BrowserContext; errors: string[] }[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      devices.push({ context, errors: errorsOf(context) });
      return context.newPage();
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ errors }) => errors)).toEqual([]);
  },
});

function errorsOf(context: BrowserContext) {
  const errors: string[] = [];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? `${thrown.error()}`));
  return errors;
}
