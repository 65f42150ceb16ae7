import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { writePhotoLine, type Photo } from '@notebook/model';
import { strToU8 } from 'fflate';
import { Unreadable } from '../Skip';

/** It may throw `Unreadable`, which leaves the picture out. */
export type ReadPicture = () => Promise<Uint8Array> | Uint8Array;

/** Given each picture's bytes, under the id that stands in for it in the notes. */
export type TakePicture = (id: string, bytes: Uint8Array) => Promise<void>;

export interface FoundPicture {
  /** Tells it from every other picture of the import, and is the same whenever the file is read. */
  key: string;
  /** As its owner knows it. */
  name: string;
  caption?: string;
  /** Where the file states it as we write it. */
  size?: Omit<Photo, 'id'>;
}

const unknownSize = { width: 1, height: 1 };

/**
 * The pictures in the notes of an import, which may be more than fit in memory. So the files are
 * read twice. For the preview each picture is only a photo line with a stand-in id. When the import
 * is saved they are read again with `take`, which is handed one picture at a time.
 */
export class Pictures {
  /** By stand-in id. */
  readonly names = new Map<string, string>();
  private readonly waiting: [id: string, read: ReadPicture][] = [];

  constructor(private readonly take?: TakePicture) {}

  /** False for the preview, when a reader need keep no picture's bytes. */
  get areWanted(): boolean {
    return this.take !== undefined;
  }

  /** The line to put in the note. It must stand alone there. */
  add(picture: FoundPicture, read: ReadPicture): string {
    this.supply(picture.key, read);
    return this.place(picture);
  }

  /** The two halves of `add`, for a file that has a picture's bytes apart from its place. */
  place({ key, name, caption, size = unknownSize }: FoundPicture): string {
    const id = idOf(key);
    this.names.set(id, name);
    return writePhotoLine({ ...size, id }, caption);
  }

  supply(key: string, read: ReadPicture): void {
    if (this.take) this.waiting.push([idOf(key), read]);
  }

  /** `Findings.pace` calls it, so a reader holds a picture no longer than one step. */
  async handOver(): Promise<void> {
    for (const [id, read] of this.waiting.splice(0)) {
      try {
        await this.take!(id, await read());
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
      }
    }
  }
}

function idOf(key: string): string {
  return bytesToHex(sha256(strToU8(key))).slice(0, 32);
}
