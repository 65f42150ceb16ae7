import type { Ports, StorageArea } from '../../ports';
import { Replica } from '../../replica';
import { areaNameOf } from '../../workspace';

/** For an owner whose workspace is not open. Null is the work done without an account. */
export async function withReplicaOf<T>(
  userId: string | null,
  ports: Ports,
  job: (replica: Replica, area: StorageArea) => Promise<T>,
): Promise<T> {
  const area = await ports.storage.open(areaNameOf(userId));
  const replica = await Replica.open(area, ports);
  try {
    await replica.whenLoaded();
    return await job(replica, area);
  } finally {
    await replica.close();
  }
}
