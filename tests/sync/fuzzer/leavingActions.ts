import { SignOutCheck } from '@notebook/client';
import { currentApp, type Device } from '../support/Device';
import { refusal } from '../support/Link';
import type { World } from '../support/World';
import { action } from './Action';
import type { Dice } from './Dice';
import type { Mishaps } from './Mishaps';

/** The two ways off a device that promise to lose nothing. The release promised it wrongly. */
export function leavingActions(world: World, mishaps: Mishaps, dice: Dice) {
  async function signOutIfSafe(device: Device) {
    if (!(await world.clock.until(new SignOutCheck(device.app).run()))) return;
    await device.signOut();
    // The server is the only holder now, so no earlier backup can be made whole again.
    await mishaps.replaceBackups();
  }

  async function signOutAfterRestore(device: Device) {
    const usual = device.link.fateOf;
    await mishaps.restore();
    if (dice.chance(0.5)) device.link.fateOf = () => refusal(401, 'unauthorized');
    await signOutIfSafe(device);
    device.link.fateOf = usual;
  }

  async function keepAndJoin(device: Device) {
    await device.keepWithoutAccount();
    await device.joinAgain(() => world.pass(dice.pick([0, 3000])!));
  }

  const leaving = (name: string, weight: number, leave: (device: Device) => Promise<void>) =>
    action(name, weight, async (device: Device) => {
      if (device.build === currentApp) await mishaps.sparing(device, () => leave(device));
    });

  return [
    leaving('signs out, if told that it is safe', 1, signOutIfSafe),
    leaving('(the server is restored) signs out, if told that it is safe', 3, signOutAfterRestore),
    leaving('keeps the notes without an account, and joins again', 1, keepAndJoin),
  ];
}
