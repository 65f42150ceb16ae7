import type { AdmissionTerms } from '@notebook/model';
import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { Ports } from '../../ports';

/** Whether the server takes new accounts, and the invite code for one that asks. */
export class Admission {
  /** Until the server has said, the form is shown: it refuses what it must. */
  terms: AdmissionTerms = { signUp: 'open', contact: null };
  code = '';

  constructor(private readonly ports: Pick<Ports, 'services'>) {
    makeObservable(this, { terms: observableRef, code: observable, setCode: action });
  }

  /** To send with whatever may make an account. */
  get ticket(): { inviteCode?: string } {
    return this.code.trim() ? { inviteCode: this.code } : {};
  }

  setCode(code: string): void {
    this.code = code;
  }

  async load(): Promise<void> {
    const terms = await this.ports.services.auth.admissionTerms().catch(() => this.terms);
    runInAction(() => (this.terms = terms));
  }
}
