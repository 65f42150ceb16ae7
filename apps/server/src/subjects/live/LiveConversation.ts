import { impliedAfter, parseJson } from '@notebook/model';
import type { LiveAnswer, LiveEdit, LiveMessage, PushReply } from '@notebook/model';
import type { FastifyInstance } from 'fastify';

const unsaved: LiveAnswer = { type: 'unsaved' };

/** All that one signed-in socket is told and asks for. */
export class LiveConversation {
  private isWatching = true;
  private isSaving = false;
  private implied: Partial<LiveEdit> = {};

  constructor(
    private readonly app: Pick<FastifyInstance, 'inject'>,
    private readonly token: string,
    private readonly send: (message: object) => void,
  ) {}

  /** Only a device that offers edits is told that they are taken. */
  begin(greeting: string): void {
    const { edits, watching } = parseJson<{ edits?: true; watching?: boolean }>(greeting) ?? {};
    this.isWatching = watching !== false;
    this.send({ type: 'ready', ...(edits && { edits: true }) });
  }

  tell(news: LiveMessage): void {
    if (this.isWatching || news.type !== 'group' || !news.edited) this.send(news);
  }

  async hear(text: string): Promise<void> {
    const message = parseJson<Partial<LiveEdit> & { watching?: boolean }>(text);
    if (typeof message?.watching === 'boolean') this.isWatching = message.watching;
    if (!message?.patch || this.isSaving) return;
    const edit = { ...this.implied, ...message } as LiveEdit;
    this.isSaving = true;
    const answer = await this.save(edit).catch(() => unsaved);
    this.isSaving = false;
    if (answer.type === 'saved') this.implied = impliedAfter(edit, answer);
    this.send(answer);
  }

  /** Through the route itself, so that the session and every limit are checked as for a request. */
  private async save({ device, head, after, ...op }: LiveEdit): Promise<LiveAnswer> {
    const response = await this.app.inject({
      method: 'POST',
      url: '/api/changes',
      headers: { authorization: `Bearer ${this.token}` },
      payload: { device, head, after, ops: [{ ...op, op: 'upsert' }] },
    });
    if (response.statusCode !== 200) return unsaved;
    const reply = response.json<PushReply>();
    const { applied, rev, doc } = reply.results[0]!;
    const isPlain = applied && doc === undefined && rev !== null && rev === reply.head;
    return isPlain ? { type: 'saved', rev, cursor: reply.cursor } : unsaved;
  }
}
