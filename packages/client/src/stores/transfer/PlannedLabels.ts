import {
  labelKinds,
  nameKey,
  timestampOf,
  type Label,
  type LabelCollection,
} from '@notebook/model';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';
import type { PlannedDocument } from './ImportPlan';

/** The tags or speakers that an import needs and the notebook lacks. Nothing is saved here. */
export class PlannedLabels {
  readonly added: PlannedDocument[] = [];
  private readonly idsByName: Map<string, string>;

  constructor(
    private readonly collection: LabelCollection,
    private readonly workspace: WorkspaceCore,
  ) {
    const labels: Label[] = workspace[collection].all;
    this.idsByName = new Map(labels.map(({ id, name }) => [nameKey(name), id]));
  }

  /** An exported label keeps its id, which exported notes point to, and joins any namesake. */
  restore(label: Label): void {
    const namesake = this.idsByName.get(nameKey(label.name)) ?? null;
    this.add({ ...label, mergedInto: label.mergedInto ?? namesake });
  }

  idOf(name: string): string {
    const known = this.idsByName.get(nameKey(name));
    if (known) return known;
    const { clock, newId } = this.workspace.ports;
    const label = { id: newId(), name, mergedInto: null, updatedAt: timestampOf(clock.now()) };
    this.add({ ...label, ...labelKinds[this.collection].defaults(this.idsByName.size) });
    return label.id;
  }

  private add(label: Label) {
    if (!label.mergedInto) this.idsByName.set(nameKey(label.name), label.id);
    this.added.push({ collection: this.collection, doc: label });
  }
}
