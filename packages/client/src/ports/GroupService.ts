import type {
  BlockedPost,
  Community,
  FeedChanges,
  FeedPage,
  FriendAddress,
  FriendRequestOutcome,
  Group,
  GroupPlan,
  GroupPreview,
  ListChanges,
  ListQuery,
  NewReply,
  OwnPrayer,
  OwnReply,
  Page,
  Prayer,
  ReadMark,
  RememberedBlock,
  Reply,
  Report,
  Roster,
  GroupWords,
} from '@notebook/model';

export interface SharePlace {
  groupId: string;
  shareId: string;
}

type PrayerMark = 'prayed' | 'answered' | 'confirmation';

/** Sharing one's own note is not here: it waits in the sync queue, behind the note itself. */
export interface GroupService {
  community(): Promise<Community>;

  create(name: string, requestId: string): Promise<Group>;
  /** Needs no session. */
  invitation(inviteCode: string): Promise<{ name: string }>;
  preview(inviteCode: string): Promise<GroupPreview>;
  join(inviteCode: string): Promise<Group>;
  rename(groupId: string, name: string): Promise<void>;
  renewInviteCode(groupId: string): Promise<void>;
  handOver(groupId: string, userId: string): Promise<void>;
  confirmMembers(groupId: string): Promise<void>;
  delete(groupId: string): Promise<void>;

  roster(groupId: string): Promise<Roster>;
  /** With one's own id, this is leaving. */
  removeMember(groupId: string, userId: string): Promise<void>;
  invite(groupId: string, userId: string): Promise<void>;
  acceptInvitation(groupId: string): Promise<Group>;
  /** With one's own id, this is declining. */
  removeInvitation(groupId: string, userId: string): Promise<void>;

  /** A note longer than `longest` comes `partial`. */
  feed(groupId: string, after: string | null, longest: number | null): Promise<FeedPage>;
  feedChanges(groupId: string, cursor: string, longest: number | null): Promise<FeedChanges>;
  /** A page with that one note, or with none once it has left the group. */
  wholeNote(groupId: string, shareId: string): Promise<FeedPage>;
  markRead(groupId: string, marks: ReadMark[]): Promise<void>;
  removeNote(groupId: string, noteId: string, authorId: string): Promise<void>;
  blockedPosts(groupId: string, after: string | null): Promise<Page<BlockedPost>>;
  pin(groupId: string, shareId: string | null): Promise<void>;

  thread(place: SharePlace, query: ListQuery): Promise<ListChanges<Reply>>;
  ownReplies(after: string | null): Promise<Page<OwnReply>>;
  sendReply(place: SharePlace, replyId: string, reply: NewReply): Promise<void>;
  editReply(place: SharePlace, replyId: string, reply: NewReply): Promise<void>;
  setAmen(place: SharePlace, replyId: string, on: boolean): Promise<void>;
  deleteReply(place: SharePlace, replyId: string): Promise<void>;

  prayers(groupId: string, query: ListQuery): Promise<ListChanges<Prayer>>;
  ownPrayers(after: string | null): Promise<Page<OwnPrayer>>;
  askForPrayer(groupId: string, prayerId: string, words: GroupWords): Promise<void>;
  updatePrayer(
    groupId: string,
    prayerId: string,
    updateId: string,
    words: GroupWords,
  ): Promise<void>;
  markPrayer(groupId: string, prayerId: string, mark: PrayerMark, on: boolean): Promise<void>;
  deletePrayer(groupId: string, prayerId: string): Promise<void>;

  setPlan(groupId: string, plan: GroupPlan | null): Promise<void>;
  followPlan(groupId: string, planId: string): Promise<void>;
  unfollowPlan(groupId: string): Promise<void>;

  askFriend(address: FriendAddress): Promise<FriendRequestOutcome>;
  answerRequest(requestId: string, answer: 'accept' | 'decline'): Promise<void>;
  withdrawRequest(requestId: string): Promise<void>;
  removeFriend(userId: string): Promise<void>;
  renewFriendCode(): Promise<void>;

  setBlocked(userId: string, blocked: boolean): Promise<void>;
  /** The server ignores it unless a restore is what lost the block. */
  restoreBlock(userId: string, block: RememberedBlock): Promise<void>;
  report(report: Report): Promise<void>;
}
