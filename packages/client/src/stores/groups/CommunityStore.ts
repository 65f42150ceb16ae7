import { compareNames, namesakesAmong, numberingOf } from '@notebook/model';
import type { Community, Friend, Group, GroupNote, Note } from '@notebook/model';
import {
  computed,
  computedStruct,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import { coalesce } from './coalesce';
import { fetchCommunity } from './fetchCommunity';
import { JsonCache } from '../JsonCache';
import { GroupLink, ignoreServiceError } from './GroupLink';
import { GroupStore } from './group/GroupStore';
import { noteOfReply } from './noteOfReply';
import type { RefusedWords } from './talk/ActQueue';

export type Availability = 'ready' | 'needs-account' | 'needs-server';

/** One person's groups and friends, as the server last told them. */
export class CommunityStore {
  readonly availability: Availability;
  readonly link: GroupLink;
  /** Null until the cache or the server has answered. */
  overview: Omit<Community, 'groups'> | null = null;
  private readonly stores = observable.map<string, GroupStore>([], { deep: false });
  private readonly cache: JsonCache;
  private readonly whenLoaded: Promise<void>;

  constructor(private readonly owner: WorkspaceCore) {
    const service = owner.ports.services.groups(owner.token);
    this.availability = !service ? 'needs-server' : owner.userId ? 'ready' : 'needs-account';
    this.link = new GroupLink(service, owner.sync.connection);
    this.cache = new JsonCache(owner.area, 'groups/');
    owner.onClose(() => this.cache.close());
    makeObservable(this, {
      overview: observableRef,
      groups: computed,
      groupNotes: computed,
      attention: computed,
      namesakes: computedStruct,
    });
    this.whenLoaded = this.cache.read<Community>('community').then(async (cached) => {
      if (cached) await this.show(cached);
    });
  }

  /** By name, without friends' pairs. */
  get groups(): GroupStore[] {
    return [...this.stores.values()]
      .filter((group) => group.details.kind === 'group')
      .sort((a, b) => compareNames(a.details.name, b.details.name));
  }

  find(groupId: string): GroupStore | undefined {
    return this.stores.get(groupId);
  }

  friendIn(groupId: string): Friend | undefined {
    return this.overview?.friends.find((friend) => friend.groupId === groupId);
  }

  /** A group's name, or a friend's. Empty when it is unknown, or the friend has chosen none. */
  nameOf(groupId: string): string {
    return this.friendIn(groupId)?.displayName ?? this.find(groupId)?.details.name ?? '';
  }

  /** Other people's notes, each once however many groups it is in. */
  get groupNotes(): readonly GroupNote[] {
    const notes = new Map<string, GroupNote>();
    for (const note of [...this.stores.values()].flatMap((group) => group.feed.unordered)) {
      if (note.author.id !== this.owner.userId) notes.set(`${note.author.id} ${note.id}`, note);
    }
    return [...notes.values()];
  }

  /** The group with which the user reads this plan. */
  groupReading(planId: string): Group | undefined {
    return this.groups
      .map((group) => group.details)
      .find(({ plan, followsPlan }) => followsPlan && plan?.planId === planId);
  }

  /** The ids of the people in sight who share a name. */
  get namesakes(): ReadonlySet<string> {
    const groups = [...this.stores.values()];
    const { friends = [], blocked = [], incoming = [] } = this.overview ?? {};
    // The freshest names come last.
    return namesakesAmong([
      ...groups.flatMap(({ roster }) => roster.value?.members ?? []),
      ...groups.flatMap(({ feed }) => feed.unordered.map(({ author }) => author)),
      ...incoming.map(({ from }) => from),
      ...friends,
      ...blocked,
    ]);
  }

  isBlocked(userId: string): boolean {
    return this.overview?.blocked.some((person) => person.id === userId) ?? false;
  }

  /** Unread notes, and invitations, requests and confirmations that wait for an answer. */
  get waiting(): { groups: number; friends: number } {
    const { invitations = [], incoming = [] } = this.overview ?? {};
    const waiting = { groups: invitations.length, friends: incoming.length };
    for (const { details, unreadCount } of this.stores.values()) {
      waiting[details.kind === 'group' ? 'groups' : 'friends'] +=
        unreadCount + (details.awaits === 'you' ? 1 : 0);
    }
    return waiting;
  }

  get attention(): number {
    return this.waiting.groups + this.waiting.friends;
  }

  /** The replies being written, as notes that are not in the notebook. */
  async unsentReplies(): Promise<Note[]> {
    await this.whenLoaded;
    const all = await Promise.all([...this.stores.values()].map((group) => this.repliesIn(group)));
    return all.flat();
  }

  /** Words that a group refused become a private note. Returns its id. */
  keepAsNote(group: GroupStore, act: RefusedWords): string {
    const { replica, ports } = this.owner;
    const note = noteOfReply({ ...act.words, id: ports.newId() }, this.owner);
    replica.save('notes', note);
    void group.queue.discard(act, replica.isStored());
    return note.id;
  }

  /** Resolves once the list of groups and friends is fresh. Feeds follow in the background. */
  readonly refresh = coalesce(async () => {
    await this.whenLoaded;
    if (this.availability !== 'ready' || this.cache.isClosed) return;
    const community = await this.link
      .call((groups) => fetchCommunity(groups, this.overview))
      .catch(ignoreServiceError);
    if (!community || this.cache.isClosed) return;
    await this.show(community);
    await this.store();
    void this.catchUpFeeds();
  });

  readonly catchUpFeeds = coalesce(async () => {
    for (const group of [...this.stores.values()]) {
      await group.whenLoaded;
      await group.queue.flush();
      if (group.isBehind && !this.cache.isClosed) await group.catchUp();
    }
  });

  /** Keeps what arrived with a group's changes, such as a new name, for the next launch. */
  async store(): Promise<void> {
    if (!this.overview) return;
    const groups = [...this.stores.values()].map((group) => group.details);
    await this.cache.write([['community', { ...this.overview, groups }]]);
  }

  /** Erases a group from this device. It leaves the stored list last, so a crash hides nothing. */
  async forget(groupId: string): Promise<void> {
    const group = this.find(groupId);
    runInAction(() => this.stores.delete(groupId));
    if (group) await this.keepReplies(group);
    await group?.erase();
    await this.store();
  }

  private async repliesIn(group: GroupStore) {
    const drafts = (await group.unsentReplies()).filter(({ body }) => body.trim() !== '');
    return drafts.map((draft) => noteOfReply(draft, this.owner));
  }

  /** They are the user's own words, and a restore can take a group away unasked. */
  private async keepReplies(group: GroupStore) {
    const notes = await this.repliesIn(group);
    if (notes.length === 0) return;
    await this.owner.replica.saveMany('notes', notes);
    await this.owner.replica.isStored();
  }

  private async show({ groups, ...overview }: Community) {
    const kept = new Set(groups.map((group) => group.id));
    for (const id of [...this.stores.keys()]) if (!kept.has(id)) await this.forget(id);
    runInAction(() => {
      this.overview = overview;
      for (const details of groups) {
        const known = this.find(details.id);
        if (known) known.setDetails(details);
        else this.stores.set(details.id, new GroupStore(details, this.sourceOf(details.id)));
      }
    });
  }

  private sourceOf(groupId: string) {
    return {
      userId: this.owner.userId,
      link: this.link,
      cache: this.cache.section(groupId),
      ports: this.owner.ports,
      wordsOf: (body: string) => {
        const { language, values } = this.owner.preferences;
        return { body, language, ...numberingOf(values) };
      },
      onAccessEnded: () => this.forget(groupId),
    };
  }
}
