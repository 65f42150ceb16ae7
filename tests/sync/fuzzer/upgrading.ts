import { currentApp, type AppBuild, type Device } from '../support/Device';
import type { World } from '../support/World';
import { action } from './Action';
import type { Dice } from './Dice';

/** Starts the first device on the released app, and perhaps others. Some never get the update. */
export function startOnRelease({ devices }: World, released: AppBuild, dice: Dice) {
  for (const [at, device] of devices.entries()) {
    if (at === 0 || dice.chance(0.5)) device.build = released;
  }
}

export const upgrade = action('is upgraded', 5, (device: Device) => {
  if (device.build === currentApp) return;
  device.kill();
  device.build = currentApp;
});
