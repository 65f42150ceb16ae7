import { expect, test } from 'vitest';
import { newDevice, other, reader } from './testing/newDevice';

async function languageAfter(session, enter) {
  await enter();
  await session.workspace.sync.syncNow();
  await session.workspace.sync.syncNow();
  return session.workspace.preferences.language;
}

async function languageOnNewDevice({ backend }, credentials, chosen?) {
  const session = await newDevice(backend).launch();
  if (chosen) session.device.chooseLanguage(chosen);
  return languageAfter(session, () => session.signIn(credentials));
}

test("the front page's language follows a new account, but not the device's next user", async () => {
  const device = newDevice();
  const session = await device.launch();
  await device.backend.auth.signUp(other);
  session.device.chooseLanguage('pt');
  await languageAfter(session, () => session.signUp(reader));
  expect(await languageOnNewDevice(device, reader)).toBe('pt');

  await session.signOut();
  await languageAfter(session, () => session.signIn(other));
  expect(await languageOnNewDevice(device, other)).toBe('en');
});

test('it follows an account that had no language, and yields to one that has', async () => {
  const device = newDevice();
  await device.backend.auth.signUp(reader);
  expect(await languageOnNewDevice(device, reader)).toBe('en');
  expect(await languageOnNewDevice(device, reader, 'es')).toBe('es');
  expect(await languageOnNewDevice(device, reader, 'pt')).toBe('es');
});
