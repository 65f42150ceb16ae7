import { _isComputingDerivation, createAtom, type IAtom } from 'mobx';

/** An observable for each key, which exists only while something watches that key. */
export class KeyedAtoms {
  private readonly atoms = new Map<string, IAtom>();

  reportObserved(key: string): void {
    if (!_isComputingDerivation()) return;
    let atom = this.atoms.get(key);
    if (!atom) {
      atom = createAtom(key, undefined, () => this.atoms.delete(key));
      this.atoms.set(key, atom);
    }
    atom.reportObserved();
  }

  reportChanged(key: string): void {
    this.atoms.get(key)?.reportChanged();
  }
}
