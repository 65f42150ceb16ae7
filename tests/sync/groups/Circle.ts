import type { TestServer } from '@notebook/server/testing';
import { addGroup } from '../../../apps/server/src/subjects/groups/testing/people';
import { restoreKeepingSessions } from '../../../apps/server/src/subjects/groups/testing/restoreKeepingSessions';
import { FakeClock } from '../../../packages/client/src/testing/FakeClock';
import type { Device } from '../support/Device';
import { World } from '../support/World';

export type Backup = Awaited<ReturnType<TestServer['backUp']>>;

/** A group on one clock: its leader with a phone and a tablet, and two members with a phone each. */
export class Circle {
  readonly clock = new FakeClock();
  readonly groupId: string;
  readonly people: World[];
  readonly devices: Device[];

  constructor(
    readonly server: TestServer,
    group: Awaited<ReturnType<typeof addGroup>>,
  ) {
    this.groupId = group.id;
    this.people = [group.owner, ...group.members].map((one) => new World(server, one, this.clock));
    const names = [['leader', 'tablet'], ['member'], ['other']];
    this.devices = this.people.flatMap((person, at) =>
      names[at].map((name) => person.addDevice(name)),
    );
    for (const device of this.devices) device.hasGroups = true;
  }

  static async gather(server: TestServer) {
    return new Circle(server, await addGroup(server, 2));
  }

  personAt(device: Device) {
    return this.people.find((person) => person.devices.includes(device))!;
  }

  groupOn(device: Device) {
    return device.app.community.find(this.groupId);
  }

  async restore(backup: Backup) {
    for (const person of this.people) person.restores++;
    for (const { link } of this.devices) link.dropSockets();
    await restoreKeepingSessions(this.server, backup);
  }

  end() {
    for (const person of this.people) person.end();
  }
}
