import { exportedCollections } from '@notebook/model';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Replica } from '../../replica';
import type { Workspace } from '../../workspace';
import type { JoinAnswer, SessionVault } from './SessionVault';
import { withReplicaOf } from './withReplicaOf';

export interface NoAccountWork {
  notes: number;
  lists: number;
  plans: number;
}

/** Work done on this device without an account joins the signed-in one only after asking. */
export class JoinOffer {
  /** Null when there is none. */
  work: NoAccountWork | null = null;
  /** Declined work stays on the device, and can still be joined from Profile. */
  declined = false;
  /** The question was put away unanswered. The next launch asks it again. */
  postponed = false;

  constructor(
    private readonly workspace: Workspace,
    private readonly vault: SessionVault,
    private readonly inTurn: (job: () => Promise<void>) => Promise<void>,
  ) {
    makeObservable(this, { work: observableRef, declined: observable, postponed: observable });
  }

  /** Finds the work, and finishes a join that a kill cut short. */
  async look(): Promise<void> {
    const answer = this.vault.occupant?.joinAnswer;
    // If the join fails again, the work is still there and is offered again.
    if (answer === 'accepted') await this.accept().catch(() => {});
    await this.inTurn(async () => {
      const work = await withReplicaOf(null, this.workspace.ports, async (own) => workIn(own));
      runInAction(() => {
        this.work = work;
        this.declined = answer === 'declined';
      });
    });
  }

  accept(): Promise<void> {
    return this.inTurn(async () => {
      const { ports, replica, photos } = this.workspace;
      await this.keepAnswer('accepted');
      const oldArea = await withReplicaOf(null, ports, async (other, area) => {
        await photos.adopt(area);
        await replica.adopt(other);
        await replica.flush();
        return area;
      });
      await oldArea.erase();
      await this.keepAnswer(undefined);
      runInAction(() => (this.work = null));
    });
  }

  decline(): Promise<void> {
    runInAction(() => (this.declined = true));
    return this.inTurn(() => this.keepAnswer('declined'));
  }

  postpone(): void {
    runInAction(() => (this.postponed = true));
  }

  askAgain(): void {
    runInAction(() => (this.declined = this.postponed = false));
  }

  private keepAnswer(joinAnswer: JoinAnswer | undefined) {
    return this.vault.keep({ user: this.vault.occupant?.user ?? null, joinAnswer });
  }
}

function workIn(replica: Replica): NoAccountWork | null {
  const deleted = replica.trash.entries().length;
  const isEmpty = exportedCollections.every((collection) => replica.all(collection).length === 0);
  if (isEmpty && deleted === 0) return null;
  return {
    notes: replica.all('notes').length || deleted,
    lists: replica.all('lists').length,
    plans: replica.all('planProgress').length,
  };
}
