import {
  cleanText,
  type BlockedPost,
  type CalendarDate,
  type Friend,
  type FriendAddress,
  type Group,
  type GroupNote,
  type GroupPlan,
  type GroupPreview,
  type Report,
} from '@notebook/model';
import type { GroupService } from '../../ports';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { CommunityStore } from './CommunityStore';
import { endsAccess } from './GroupLink';

interface PlanStarter {
  start(planId: string, startedAt: CalendarDate): void;
}

/**
 * These need the server, so each rejects with a `RefusedError` or an `UnreachableError`,
 * and resolves once the community shows the result.
 */
export class CommunityCommands {
  /** By name: the requests for new groups whose answers may have been lost. */
  private readonly unanswered = new Map<string, string>();

  constructor(
    private readonly community: CommunityStore,
    private readonly workspace: Pick<WorkspaceCore, 'ports' | 'replica' | 'userId'>,
  ) {}

  async createGroup(typed: string): Promise<Group> {
    const name = cleanText(typed);
    const requestId = this.unanswered.get(name) ?? this.workspace.ports.newId();
    this.unanswered.set(name, requestId);
    try {
      const group = await this.run((s) => s.create(name, requestId));
      this.unanswered.delete(name);
      return group;
    } catch (error) {
      if (endsAccess(error)) this.unanswered.delete(name);
      throw error;
    }
  }

  preview = (code: string): Promise<GroupPreview> =>
    this.community.link.call((s) => s.preview(code));
  join = (code: string): Promise<Group> => this.run((s) => s.join(code));
  rename = (id: string, name: string) => this.run((s) => s.rename(id, cleanText(name)));
  renewInviteCode = (id: string) => this.run((s) => s.renewInviteCode(id));
  handOver = (id: string, userId: string) => this.run((s) => s.handOver(id, userId));
  confirmMembers = (id: string) => this.run((s) => s.confirmMembers(id));
  removeMember = (id: string, userId: string) => this.run((s) => s.removeMember(id, userId));
  leave = (id: string, onGone?: () => void) =>
    this.end(id, onGone, (s) => s.removeMember(id, this.workspace.userId!));
  deleteGroup = (id: string, onGone?: () => void) => this.end(id, onGone, (s) => s.delete(id));

  invite = (id: string, userId: string) => this.run((s) => s.invite(id, userId));
  uninvite = (id: string, userId: string) => this.run((s) => s.removeInvitation(id, userId));
  acceptInvitation = (id: string): Promise<Group> => this.run((s) => s.acceptInvitation(id));
  declineInvitation = (id: string) => this.uninvite(id, this.workspace.userId!);

  removeNote = ({ groupId, id, author }: GroupNote) =>
    this.run((s) => s.removeNote(groupId, id, author.id));

  blockedPosts = (id: string, after: string | null) =>
    this.community.link.call((s) => s.blockedPosts(id, after));

  removeBlockedPost = (groupId: string, { kind, id, shareId, author }: BlockedPost) =>
    this.run((s) => {
      if (kind === 'note') return s.removeNote(groupId, id, author.id);
      return shareId ? s.deleteReply({ groupId, shareId }, id) : s.deletePrayer(groupId, id);
    });

  pin = (id: string, shareId: string | null) => this.run((s) => s.pin(id, shareId));

  setPlan = (id: string, plan: GroupPlan | null) => this.run((s) => s.setPlan(id, plan));
  leavePlan = (id: string) => this.run((s) => s.unfollowPlan(id));

  /** The group then sees the count of the member's ordinary progress, whose ticks all stay. */
  async joinPlan(id: string, plan: GroupPlan, reading: PlanStarter): Promise<void> {
    const { replica } = this.workspace;
    await this.run((s) => s.followPlan(id, plan.planId));
    if (plan.custom && !replica.get('customPlans', plan.planId)) {
      replica.save('customPlans', plan.custom);
    }
    reading.start(plan.planId, plan.startDate);
  }

  askFriend = (address: FriendAddress) => this.run((s) => s.askFriend(address));
  acceptRequest = (id: string) => this.run((s) => s.answerRequest(id, 'accept'));
  declineRequest = (id: string) => this.run((s) => s.answerRequest(id, 'decline'));
  withdrawRequest = (id: string) => this.run((s) => s.withdrawRequest(id));
  removeFriend = ({ id, groupId }: Friend, onGone?: () => void) =>
    this.end(groupId, onGone, (s) => s.removeFriend(id));
  renewFriendCode = () => this.run((s) => s.renewFriendCode());

  setBlocked = (userId: string, blocked: boolean) => this.run((s) => s.setBlocked(userId, blocked));
  report = (report: Report): Promise<void> => this.community.link.call((s) => s.report(report));

  /** `onGone` lets a screen step away before its group vanishes. */
  private end(
    groupId: string,
    onGone: (() => void) | undefined,
    command: (service: GroupService) => Promise<void>,
  ) {
    return this.run(async (service) => {
      await command(service);
      onGone?.();
      await this.community.forget(groupId);
    });
  }

  private async run<T>(command: (service: GroupService) => Promise<T>): Promise<T> {
    try {
      return await this.community.link.call(command);
    } finally {
      // A refusal often means that the view was stale, so it is refreshed then too.
      if (this.community.link.state === 'online') await this.community.refresh();
    }
  }
}
