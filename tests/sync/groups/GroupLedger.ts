import type { Backup, Circle } from './Circle';

export interface Exchange {
  userId: string;
  method: string;
  path: string;
  body: any;
  status: number;
  reply: any;
}

interface KeptReply {
  authorId: string;
  noteId: string;
}

/**
 * Follows every request in the order in which the server answered it, and keeps its own account
 * of who may read what. Unlike the server, it remembers across a restore.
 */
export class GroupLedger {
  /** By note id. */
  readonly authors = new Map<string, string>();
  /** The notes whose replies their author has chosen to give up, by unsharing or erasing. */
  readonly givenUp = new Set<string>();
  readonly removed = new Set<string>();
  /** Acknowledged, in the last backup restored, and not since deleted on purpose. By reply id. */
  replies = new Map<string, KeptReply>();
  /** By "blocker blocked". A pair is left out where a restore may rightly have changed it. */
  readonly blocks = new Map<string, { isBlocked: boolean; at: number }>();
  private readonly sharing = new Map<string, 'shared' | 'withdrawn'>();
  private readonly noteIdsByShare = new Map<string, string>();
  private readonly repliesInBackups = new Map<Backup, Map<string, KeptReply>>();

  constructor(private readonly circle: Circle) {}

  backedUp(backup: Backup) {
    this.repliesInBackups.set(backup, new Map(this.replies));
  }

  restored(backup: Backup) {
    this.replies = new Map(this.repliesInBackups.get(backup));
    this.sharing.clear();
    for (const [pair, { isBlocked, at }] of this.blocks) {
      if (!isBlocked || !this.isRemembered(pair, at)) this.blocks.delete(pair);
    }
  }

  follow({ userId, method, path, body, status, reply }: Exchange) {
    if (status >= 300) return;
    const segments = path.split('?')[0].split('/').slice(2);
    const route = `${method} ${segments.map((part, at) => (at % 2 ? '*' : part)).join('/')}`;
    const [, first, , second, , third] = segments;
    switch (route) {
      case 'GET groups/*/feed':
      case 'GET groups/*/changes':
        for (const { id, shareId } of reply.items) {
          this.noteIdsByShare.set(shareId, id);
          this.checkReader(userId, id);
        }
        return;
      case 'GET groups/*/shares/*/replies':
      case 'GET groups/*/shares/*/thread':
        return this.checkReader(userId, this.noteIdsByShare.get(second)!);
      case 'PUT groups/*/shares/*/replies/*':
        return this.replies.set(third, {
          authorId: userId,
          noteId: this.noteIdsByShare.get(second)!,
        });
      case 'PUT groups/*/notes/*':
        return this.sharing.set(second, 'shared');
      case 'DELETE groups/*/notes/*':
        this.sharing.delete(second);
        return this.giveUp(second);
      case 'PUT notes/*/withdrawal':
      case 'DELETE notes/*/withdrawal':
        if (this.sharing.has(first))
          this.sharing.set(first, method === 'PUT' ? 'withdrawn' : 'shared');
        return;
      case 'POST shares/*':
        return body.noteIds.forEach((noteId: string) => this.giveUp(noteId));
      case 'POST changes':
        return body.ops.forEach(({ docId }: any, at: number) => {
          if (reply.results[at].doc === null) this.sharing.delete(docId);
        });
      case 'DELETE groups/*/members/*':
        return this.remove(second);
      case 'POST groups/*':
        return this.removed.delete(userId);
      case 'PUT blocks/*':
      case 'DELETE blocks/*':
        return this.blocks.set(`${userId} ${first}`, {
          isBlocked: method === 'PUT',
          at: Date.now(),
        });
    }
  }

  private checkReader(userId: string, noteId: string) {
    if (this.removed.has(userId)) throw new Error(`Leaked ${noteId} to a removed member`);
    if (this.sharing.get(noteId) !== 'shared')
      throw new Error(`Leaked ${noteId}, which is not shared`);
  }

  private giveUp(noteId: string) {
    if (!this.givenUp.has(noteId)) throw new Error(`Lost the replies to ${noteId}, unasked`);
    this.dropReplies((reply) => reply.noteId === noteId);
  }

  private remove(userId: string) {
    this.removed.add(userId);
    this.dropReplies(({ authorId, noteId }) =>
      [authorId, this.authors.get(noteId)].includes(userId),
    );
    for (const [noteId, authorId] of this.authors)
      if (authorId === userId) this.sharing.delete(noteId);
  }

  private dropReplies(isDropped: (reply: KeptReply) => boolean) {
    for (const [id, reply] of this.replies) if (isDropped(reply)) this.replies.delete(id);
  }

  private isRemembered(pair: string, blockedAt: number) {
    const [userId, otherId] = pair.split(' ');
    const { devices } = this.circle.people.find((person) => person.userId === userId)!;
    return devices.some(({ isRunning, app: { community, sharing } }) => {
      const isCurrentApp = 'unconfirmed' in sharing;
      const hasSeen = Date.parse(community.overview?.asOf ?? '') > blockedAt;
      return isRunning && isCurrentApp && hasSeen && community.isBlocked(otherId);
    });
  }
}
