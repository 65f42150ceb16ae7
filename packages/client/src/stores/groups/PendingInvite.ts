import type { Storage } from '../../ports';

const key = 'code';

/** Holds the code of an invite link through sign-up, also if the app closes on the way. */
export class PendingInvite {
  constructor(private readonly storage: Storage) {}

  async keep(code: string): Promise<void> {
    await (await this.area()).write([[key, code]]);
  }

  /** Gives the code once. */
  async take(): Promise<string | null> {
    const area = await this.area();
    const [code] = await area.read([key]);
    if (code !== undefined) await area.write([[key, null]]);
    return code ?? null;
  }

  private area() {
    return this.storage.open('invite');
  }
}
