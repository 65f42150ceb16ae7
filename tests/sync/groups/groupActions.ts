import { action } from '../fuzzer/Action';
import type { Dice } from '../fuzzer/Dice';
import type { Device } from '../support/Device';
import type { Circle } from './Circle';
import type { GroupLedger } from './GroupLedger';

export interface Member {
  circle: Circle;
  device: Device;
  dice: Dice;
  ledger: GroupLedger;
}

const act = action<Member>;

/** A command goes on while the run does. The ledger sees for itself what came of it. */
const start = (command: Promise<unknown>) => void command.catch(() => {});

function onNote(run: (member: Member, id: string) => unknown) {
  return (member: Member) => {
    const note = member.dice.pick(member.device.app.replica.all('notes'));
    return note && run(member, note.id);
  };
}

function onDeleted(run: (member: Member, id: string) => unknown) {
  return (member: Member) => {
    const note = member.dice.pick(member.device.app.trash.notes);
    return note && run(member, note.id);
  };
}

function someoneElse({ circle, device, dice }: Member) {
  return dice.pick(circle.people.filter((person) => person !== circle.personAt(device)))!.userId;
}

/** The leader remembers whom they removed, and removes them again before confirming. */
export async function confirmMembers({ circle, ledger }: Pick<Member, 'circle' | 'ledger'>) {
  const [leader] = circle.people;
  const { restores } = leader;
  const commands = leader.devices[0].app.communityCommands;
  for (const userId of [...ledger.removed]) {
    await commands.removeMember(circle.groupId, userId).catch((error) => {
      if (error.code !== 'not-found') throw error;
    });
  }
  if (leader.restores === restores) await commands.confirmMembers(circle.groupId);
}

export const groupActions = [
  act('writes a note and shares it', 6, ({ circle, device, ledger }) => {
    const id = device.app.notes.create({ title: `Note ${ledger.authors.size}`, body: 'Grace' });
    ledger.authors.set(id, device.app.userId!);
    device.app.sharing.set(id, circle.groupId, true);
  }),
  act(
    'edits',
    3,
    onNote(({ device }, id) => device.edit(id, (body) => `${body}\nMore.`)),
  ),
  act(
    'shares',
    4,
    onNote(({ circle, device }, id) => device.app.sharing.set(id, circle.groupId, true)),
  ),
  act(
    'unshares',
    2,
    onNote(({ circle, device, ledger }, id) => {
      ledger.givenUp.add(id);
      device.app.sharing.set(id, circle.groupId, false);
    }),
  ),
  act(
    'deletes',
    3,
    onNote(({ device }, id) => device.app.notes.remove(id)),
  ),
  act(
    'deletes and undoes',
    2,
    onNote(async ({ circle, device, dice }, id) => {
      device.app.notes.remove(id);
      await circle.clock.pass(dice.below(4000));
      device.app.trash.restore(id);
    }),
  ),
  act(
    'restores a note',
    3,
    onDeleted(({ device }, id) => device.app.trash.restore(id)),
  ),
  act(
    'erases a note',
    1,
    onDeleted(({ device, ledger }, id) => {
      ledger.givenUp.add(id);
      device.app.trash.erase(id);
    }),
  ),
  act('replies', 12, ({ circle, device, dice }) => {
    const group = circle.groupOn(device);
    const note = group && dice.pick(group.feed.notes);
    if (!note) return;
    const thread = group.thread(note.shareId);
    // In release 0.1.0 a thread is its own box, and is told the language.
    const box: any = thread.box ?? thread;
    box.write('Amen');
    start(box === thread ? box.send('en') : box.send());
  }),
  act('(the leader removes a member)', 1, ({ circle, dice }) => {
    const { userId } = dice.pick(circle.people.slice(1))!;
    start(circle.devices[0].app.communityCommands.removeMember(circle.groupId, userId));
  }),
  act('is given the code, and joins', 3, async ({ circle, device }) => {
    const { inviteCode } = await circle.people[0].request('GET', `/groups/${circle.groupId}`);
    if (!circle.groupOn(device)) start(device.app.communityCommands.join(inviteCode));
  }),
  act('(the leader confirms the members)', 6, (member) => {
    const { circle } = member;
    if (circle.groupOn(circle.devices[0])?.details.awaits) start(confirmMembers(member));
  }),
  act('blocks', 1, (member) =>
    start(member.device.app.communityCommands.setBlocked(someoneElse(member), true)),
  ),
  act('unblocks', 2, (member) =>
    start(member.device.app.communityCommands.setBlocked(someoneElse(member), false)),
  ),
];
