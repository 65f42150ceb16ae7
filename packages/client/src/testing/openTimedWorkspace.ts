import { createTestPorts, openTestWorkspace } from './createTestPorts';
import { FakeClock } from './FakeClock';
import { FaultyStorage } from './FaultyStorage';

/** A workspace without an account, on a clock that the test moves. */
export async function openTimedWorkspace(clock = new FakeClock(), disk?: FaultyStorage['disk']) {
  const storage = new FaultyStorage(clock, disk);
  const ports = createTestPorts({ clock, storage });
  const workspace = await openTestWorkspace(ports);
  /** Kills the app and opens it again. */
  const relaunch = () => (storage.die(), openTimedWorkspace(clock, storage.disk));
  return { ...workspace, clock, storage, emit: ports.emit, relaunch };
}
