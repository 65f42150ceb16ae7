import { startTestServer, type TestServer } from '@notebook/server/testing';
import { addGroup } from '../../../apps/server/src/subjects/groups/testing/people';
import { hasReleasedApp, loadReleasedApp } from '../../released/support/releasedApp';
import { action } from '../fuzzer/Action';
import { Dice } from '../fuzzer/Dice';
import type { AppBuild } from '../support/Device';
import { refusal, type Fate } from '../support/Link';
import { checkGroupPromises } from './checkGroupPromises';
import { Circle, type Backup } from './Circle';
import { groupActions, type Member } from './groupActions';
import { GroupLedger, type Exchange } from './GroupLedger';

const stepsPerRun = 70;
const pausesMs = [0, 40, 350, 350, 1100, 1100, 2500, 7000];
const badFates: Fate[] = [
  'no-network',
  'request-lost',
  'reply-lost',
  'late',
  refusal(503, 'unavailable'),
];

/** Three accounts in one group, on real clients. A seed decides what they do and what goes wrong. */
export class GroupFuzzer {
  private hear: (exchange: Exchange) => unknown = () => {};

  private constructor(
    private readonly server: TestServer,
    private readonly group: Awaited<ReturnType<typeof addGroup>>,
    private readonly emptyGroup: Backup,
    private readonly released: AppBuild | null,
  ) {
    const people = [group.owner, ...group.members];
    const inject = server.app.inject.bind(server.app);
    server.app.inject = (async (request: any) => {
      const response = await inject(request);
      const { method, url, headers, payload } = request;
      this.hear({
        userId: people.find(({ token }) => headers.authorization.endsWith(token))!.id,
        method,
        path: url,
        body: payload && JSON.parse(payload),
        status: response.statusCode,
        reply: response.body && response.json(),
      });
      return response;
    }) as any;
  }

  static async start() {
    const server = await startTestServer({ settings: { LOG_LEVEL: 'error' } });
    const released = hasReleasedApp ? await loadReleasedApp() : null;
    return new GroupFuzzer(server, await addGroup(server, 2), await server.backUp(), released);
  }

  /** Throws when a promise is broken. With every third seed, one member has the released app. */
  async run(seed: number, trace: (step: string) => void = () => {}) {
    await this.server.restore(this.emptyGroup);
    const circle = new Circle(this.server, this.group);
    const dice = new Dice(seed);
    const ledger = new GroupLedger(circle);
    this.hear = (exchange) => {
      const { method, path, status } = exchange;
      if (method !== 'GET') trace(`    ${method} ${path.replace(circle.groupId, 'G')} ${status}`);
      ledger.follow(exchange);
    };
    if (seed % 3 === 0 && this.released) circle.devices.at(-1)!.build = this.released;
    let faultRate = dice.pick([0, 0.1, 0.25])!;
    const actions = [...groupActions, ...mishaps()];
    try {
      for (const device of circle.devices) {
        device.link.latencyMs = dice.pick([10, 150, 600])!;
        device.link.fateOf = () => (dice.chance(faultRate) ? dice.pick(badFates)! : 'delivered');
        await device.launch();
      }
      for (let step = 0; step < stepsPerRun; step++) {
        const device = dice.pick(circle.devices)!;
        if (!device.isRunning) await device.launch();
        const { name, run } = dice.weighted(actions);
        trace(`${new Date(circle.clock.now()).toISOString().slice(14, 23)} ${device.name} ${name}`);
        await run({ circle, device, dice, ledger });
        await circle.clock.pass(dice.pick(pausesMs)!);
      }
      faultRate = 0;
      await checkGroupPromises(circle, ledger);
    } finally {
      circle.end();
    }
  }

  close() {
    return this.server.close();
  }
}

function mishaps() {
  const backups: Backup[] = [];
  return [
    action<Member>('goes offline', 2, ({ device }) => device.goOffline()),
    action<Member>('goes online', 6, ({ device }) => device.goOnline()),
    action<Member>('is killed', 2, ({ device }) => device.kill()),
    action<Member>('(the server is backed up)', 4, async ({ circle, ledger }) => {
      backups.push(await circle.server.backUp());
      ledger.backedUp(backups.at(-1)!);
    }),
    action<Member>('(the server is restored)', 2, async ({ circle, dice, ledger }) => {
      const backup = dice.pick(backups);
      if (!backup) return;
      ledger.restored(backup);
      await circle.restore(backup);
    }),
  ];
}
