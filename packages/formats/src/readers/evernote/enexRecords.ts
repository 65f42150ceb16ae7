import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { DomUtils, Parser, parseDocument, type Handler } from 'htmlparser2';
import { importLimits } from '../../importLimits';
import { decodeBase64 } from '../../pictures/inlinePicture';
import type { Pictures } from '../../pictures/Pictures';
import { Unreadable } from '../../Skip';

const fieldName = /^(?:title|content|created|updated|tag|file-name|mime|taskstatus|source-url)$/;
/** Base64 takes four characters for three bytes, and some for its line breaks. */
const longestData = importLimits.pictureBytes * 1.4;

export interface EnexRecord {
  title: string;
  content: string;
  created: string;
  updated: string;
  /** The page that it was clipped from. */
  address?: string;
  tags: string[];
  attachments: { name: string; mime: string }[];
  tasks: { title: string; done: boolean }[];
  problem?: 'broken' | 'too-long';
}

// Without entity decoding the parser leaps over an attachment instead of reading each character.
const options = { xmlMode: true, lowerCaseTags: true, decodeEntities: false };

/** The notes of an Evernote file, one at a time. Attachments pass by, pictures into `pictures`. */
export async function* enexRecords(
  pieces: AsyncIterable<string>,
  pace: () => Promise<void>,
  pictures: Pictures,
): AsyncGenerator<EnexRecord> {
  const collector = new RecordCollector(pictures);
  const parser = new Parser(collector, options);
  for await (const piece of pieces) {
    await pace();
    collector.held += piece.length;
    parser.write(piece);
    yield* collector.finished.splice(0);
    if (collector.held > importLimits.wholeBytes) throw new Unreadable('damaged');
  }
  collector.finish('broken');
  yield* collector.finished;
  if (!collector.complete) throw new Unreadable('damaged');
}

export function isPictureType(mime = ''): boolean {
  return /^image\/(?!svg)/i.test(mime);
}

class RecordCollector implements Partial<Handler> {
  readonly finished: EnexRecord[] = [];
  complete = false;
  /** Characters since the last text: the parser holds a comment, tag or CDATA until it ends. */
  held = 0;
  private record?: EnexRecord;
  private field?: { name: string; xml: string };
  private task?: EnexRecord['tasks'][number];
  private depth = 0;
  private inAttachment = false;
  /** The base64 of the attachment that is passing, if pictures are wanted and it is not too large. */
  private data?: { text: string; isOpen: boolean };

  constructor(private readonly pictures: Pictures) {}

  onopentag(name: string): void {
    if (++this.depth > importLimits.markupDepth) throw new Unreadable('damaged');
    if (name === 'note' || name === 'resource') this.inAttachment = name === 'resource';
    if (name === 'note') this.begin();
    else if (this.field?.name === 'content') this.ontext(`&lt;${name}&gt;`);
    else if (name === 'resource') this.record?.attachments.push({ name: '', mime: '' });
    else if (name === 'data' && this.pictures.areWanted) this.data = { text: '', isOpen: true };
    else if (name === 'task') this.record?.tasks.push((this.task = { title: '', done: false }));
    else if (fieldName.test(name)) this.field = { name, xml: '' };
  }

  onclosetag(name: string): void {
    this.depth--;
    if (name === 'resource') this.inAttachment = false;
    const { field } = this;
    if (field?.name === name) {
      this.field = undefined;
      this.store(field.name, DomUtils.textContent(parseDocument(field.xml, { xmlMode: true })));
    } else if (name === 'note') this.finish();
    else if (field?.name === 'content') this.ontext(`&lt;/${name}&gt;`);
    else if (name === 'data' && this.data) this.data.isOpen = false;
    else if (name === 'resource') this.supplyPicture();
    else if (name === 'task') this.task = undefined;
    else if (name === 'en-export') this.complete = true;
  }

  oncdatastart(): void {
    if (this.field) this.ontext('<![CDATA[');
  }

  oncdataend(): void {
    if (this.field) this.ontext(']]>');
  }

  ontext(text: string): void {
    this.held = 0;
    if (this.data?.isOpen && (this.data.text += text).length > longestData) this.data = undefined;
    if (!this.field || !this.record) return;
    if (this.field.xml.length + text.length <= importLimits.noteBytes) this.field.xml += text;
    else this.record.problem = 'too-long';
  }

  finish(problem?: 'broken'): void {
    if (!this.record) return;
    // A copy, because a slice of a string keeps the whole chunk of attachment around it alive.
    this.finished.push(JSON.parse(JSON.stringify({ problem, ...this.record })));
    this.record = this.field = this.task = undefined;
  }

  /** A note names each of its pictures by the MD5 of its bytes. */
  private supplyPicture() {
    const { data, record } = this;
    this.data = undefined;
    if (!data || !isPictureType(record?.attachments.at(-1)?.mime)) return;
    try {
      const bytes = decodeBase64(data.text);
      this.pictures.supply(bytesToHex(md5(bytes)), () => bytes);
    } catch {
      // The import reports each picture that it was not given.
    }
  }

  private begin() {
    this.finish();
    const texts = { title: '', content: '', created: '', updated: '' };
    this.record = { ...texts, tags: [], attachments: [], tasks: [] };
  }

  private store(name: string, text: string) {
    const { record } = this;
    if (!record) return;
    if (name === 'file-name' || name === 'mime') {
      const attachment = record.attachments.at(-1);
      if (attachment) attachment[name === 'mime' ? 'mime' : 'name'] = text.trim();
    } else if (this.task) {
      if (name === 'title') this.task.title = text.trim();
      if (name === 'taskstatus') this.task.done = text.trim() === 'completed';
    } else if (name === 'tag') record.tags.push(text);
    else if (name === 'source-url' && !this.inAttachment) record.address = text.trim();
    else if (name === 'title' || name === 'created' || name === 'updated')
      record[name] = text.trim();
    else if (name !== 'content') return;
    else if (/<\/note>\s*<note>/.test(text)) this.recoverSwallowed(text.split('<note>').slice(1));
    else record.content = text;
  }

  /** A CDATA section that was never closed runs on to the end of the next note's. */
  private recoverSwallowed(notes: string[]) {
    for (const note of notes) {
      this.finish('broken');
      const { depth } = this;
      new Parser(this, options).write(`<note>${note}]]></content>`);
      this.depth = depth;
    }
  }
}
