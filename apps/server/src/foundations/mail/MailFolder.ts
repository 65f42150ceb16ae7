import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

/** Where mail goes without SMTP. A file is named `<time>_<user id>_<random>.eml`. */
export class MailFolder {
  private readonly path: string;

  constructor(dataDir: string) {
    this.path = join(dataDir, 'mail');
  }

  /** Unencoded, so that an operator can copy the link out. Resolves to the file's path. */
  async write(userId: string, now: number, { to, subject, text }: Letter): Promise<string> {
    const file = join(this.path, `${now}_${userId}_${randomUUID().slice(0, 8)}.eml`);
    const headers = `To: ${to}\nSubject: ${subject}\nContent-Type: text/plain; charset=utf-8\n`;
    await mkdir(this.path, { recursive: true, mode: 0o700 });
    await writeFile(`${file}.part`, `${headers}\n${text}`, { mode: 0o600 });
    await rename(`${file}.part`, file);
    return file;
  }

  removeOf(userId: string): Promise<void> {
    return this.remove(([, owner]) => owner === userId);
  }

  removeBefore(time: number): Promise<void> {
    return this.remove(([written]) => Number(written) < time);
  }

  private async remove(matches: (nameParts: string[]) => boolean) {
    const names = await readdir(this.path).catch(() => []);
    for (const name of names.filter((name) => matches(name.split('_')))) {
      await rm(join(this.path, name), { force: true });
    }
  }
}
