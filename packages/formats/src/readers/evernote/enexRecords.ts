import { DomUtils, Parser, parseDocument, type Handler } from 'htmlparser2';
import { importLimits } from '../../importLimits';
import { Unreadable } from '../../Skip';

const fieldName = /^(?:title|content|created|updated|tag|file-name|mime|taskstatus)$/;

export interface EnexRecord {
  title: string;
  content: string;
  created: string;
  updated: string;
  tags: string[];
  attachments: string[];
  tasks: { title: string; done: boolean }[];
  problem?: 'broken' | 'too-long';
}

// Without entity decoding the parser leaps over an attachment instead of reading each character.
const options = { xmlMode: true, lowerCaseTags: true, decodeEntities: false };

/** The notes of an Evernote file, one at a time. Attachments pass by and only their names stay. */
export async function* enexRecords(
  pieces: AsyncIterable<string>,
  pace: () => Promise<void>,
): AsyncGenerator<EnexRecord> {
  const collector = new RecordCollector();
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

class RecordCollector implements Partial<Handler> {
  readonly finished: EnexRecord[] = [];
  complete = false;
  /** Characters since the last text: the parser holds a comment, tag or CDATA until it ends. */
  held = 0;
  private record?: EnexRecord;
  private field?: { name: string; xml: string };
  private task?: EnexRecord['tasks'][number];
  private depth = 0;

  onopentag(name: string): void {
    if (++this.depth > importLimits.markupDepth) throw new Unreadable('damaged');
    if (name === 'note') this.begin();
    else if (this.field?.name === 'content') this.ontext(`&lt;${name}&gt;`);
    else if (name === 'resource') this.record?.attachments.push('');
    else if (name === 'task') this.record?.tasks.push((this.task = { title: '', done: false }));
    else if (fieldName.test(name)) this.field = { name, xml: '' };
  }

  onclosetag(name: string): void {
    this.depth--;
    const { field } = this;
    if (field?.name === name) {
      this.field = undefined;
      this.store(field.name, DomUtils.textContent(parseDocument(field.xml, { xmlMode: true })));
    } else if (name === 'note') this.finish();
    else if (field?.name === 'content') this.ontext(`&lt;/${name}&gt;`);
    else if (name === 'task') this.task = undefined;
    else if (name === 'en-export') this.complete = true;
  }

  oncdatastart(): void {
    this.ontext('<![CDATA[');
  }

  oncdataend(): void {
    this.ontext(']]>');
  }

  ontext(text: string): void {
    this.held = 0;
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

  private begin() {
    this.finish();
    const texts = { title: '', content: '', created: '', updated: '' };
    this.record = { ...texts, tags: [], attachments: [], tasks: [] };
  }

  private store(name: string, text: string) {
    const { record } = this;
    if (!record) return;
    if (name === 'file-name' || name === 'mime') {
      const known = record.attachments.pop();
      record.attachments.push((name === 'mime' && known) || text.trim());
    } else if (this.task) {
      if (name === 'title') this.task.title = text.trim();
      if (name === 'taskstatus') this.task.done = text.trim() === 'completed';
    } else if (name === 'tag') record.tags.push(text);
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
