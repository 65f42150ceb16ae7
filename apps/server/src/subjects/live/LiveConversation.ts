import { impliedAfter, parseJson } from '@notebook/model';
import type { LiveAnswer, LiveEdit, LiveMessage, PushReply } from '@notebook/model';
import type { FastifyInstance } from 'fastify';

const unsaved: LiveAnswer = { type: 'unsaved' };

/** All that one signed-in socket is told and asks for. */
export class LiveConversation {
  /** The groups whose edits it wants to hear of. All, until it names some. */
  private watching?: unknown[];
  /** By group, the edits that happened while the device was not watching. */
  private readonly withheld = new Map<string, LiveMessage>();
  private isSaving = false;
  private implied: Partial<LiveEdit> = {};

  constructor(
    private readonly app: Pick<FastifyInstance, 'inject'>,
    private readonly token: string,
    private readonly send: (message: object) => void,
  ) {}

  /** Only a device that offers edits is told that they are taken. */
  begin(greeting: string): void {
    const { edits, watching } = parseJson<{ edits?: true; watching?: unknown }>(greeting) ?? {};
    this.watch(watching);
    this.send({ type: 'ready', ...(edits && { edits: true }) });
  }

  tell(news: LiveMessage): void {
    const isUnwanted =
      news.type === 'group' && news.edited && this.watching?.includes(news.groupId) === false;
    if (isUnwanted) this.withheld.set(news.groupId, news);
    else this.send(news);
  }

  async hear(text: string): Promise<void> {
    const message = parseJson<Partial<LiveEdit> & { watching?: unknown }>(text);
    this.watch(message?.watching);
    if (!message?.patch || this.isSaving) return;
    const edit = { ...this.implied, ...message } as LiveEdit;
    this.isSaving = true;
    const answer = await this.save(edit).catch(() => unsaved);
    this.isSaving = false;
    if (answer.type === 'saved') this.implied = impliedAfter(edit, answer);
    this.send(answer);
  }

  private watch(groupIds: unknown) {
    if (!Array.isArray(groupIds)) return;
    this.watching = groupIds;
    const missed = [...this.withheld.values()];
    this.withheld.clear();
    for (const news of missed) this.tell(news);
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
