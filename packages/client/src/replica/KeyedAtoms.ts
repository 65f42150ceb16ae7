import { createAtom, type IAtom } from 'mobx';

/** Makes each key observable at no cost until it is observed. A screen shows few of many notes. */
export class KeyedAtoms {
  private readonly atoms = new Map<string, IAtom>();
  /** Never changes. It only tells whether anyone is observing. */
  private readonly probe = createAtom('probe');

  reportObserved(key: string): void {
    if (!this.probe.reportObserved()) return;
    if (!this.atoms.has(key)) this.atoms.set(key, createAtom(key));
    this.atoms.get(key)!.reportObserved();
  }

  reportChanged(key: string): void {
    this.atoms.get(key)?.reportChanged();
  }
}
