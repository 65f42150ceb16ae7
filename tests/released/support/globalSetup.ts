import { hasReleasedApp, releasedAppMissing } from './releasedApp';

export default function globalSetup() {
  if (hasReleasedApp) return;
  if (process.env.CI === 'true') throw new Error(releasedAppMissing);
  console.warn(releasedAppMissing);
}
