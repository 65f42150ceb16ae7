import { hash, verify } from '@node-rs/argon2';

/**
 * argon2id with the library's defaults: 19 MiB and two passes. Two run at a time, which bounds the
 * memory of a burst of sign-ups and leaves threads for files and compression.
 */
export class Argon2 {
  private readonly lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];

  hash(password: string): Promise<string> {
    return this.inLane(() => hash(password));
  }

  verify(stored: string, password: string): Promise<boolean> {
    return this.inLane(() => verify(stored, password));
  }

  private inLane<T>(job: () => Promise<T>): Promise<T> {
    const done = this.lanes.shift()!.then(job, job);
    this.lanes.push(done);
    return done;
  }
}
