import { afterAll, beforeAll } from 'vitest';
import { describeServer, type TestCaller, type TestServer } from '../../../testing';
import { startPushServices } from './startPushServices';

/** A server whose time passes only when told, beside the stand-in for the push services. */
export function describeNotifications(
  name: string,
  suite: (scene: ReturnType<typeof sceneOf>) => void,
) {
  const clock = { time: Date.parse('2027-01-04T12:00Z'), now: () => clock.time };
  describeServer(name, (server) => suite(sceneOf(server, clock)), { clock });
}

function sceneOf(server: () => TestServer, clock: { time: number }) {
  let services: Awaited<ReturnType<typeof startPushServices>>;
  let instances: { context: unknown }[];
  beforeAll(async () => {
    services = await startPushServices();
    const isShared = server().context.databaseKind === 'postgres';
    instances = [server(), isShared ? await server().startInstance() : server()];
  });
  afterAll(() => services.close());

  /** Every round is run twice at once, on PostgreSQL by two instances. */
  async function reach(moment: number | string) {
    clock.time = new Date(moment).getTime();
    await Promise.all(instances.map(({ context }) => services.notify(context)));
  }

  return {
    server,
    clock,
    services: () => services,
    reach,
    pass: (minutes: number) => reach(clock.time + minutes * 60_000),
    async browserOf(person: TestCaller, wishes: object = {}) {
      const browser = services.addBrowser();
      await person.put('/push-subscriptions', { ...browser.json, ...wishes });
      return browser;
    },
  };
}
