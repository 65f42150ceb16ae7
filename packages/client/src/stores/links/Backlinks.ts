import { compareTimes, linkedNoteIds, type Note } from '@notebook/model';
import { observable, runInAction } from 'mobx';
import type { WorkspaceCore } from '../../workspace/WorkspaceCore';

/** Which notes link to which, kept up to date one note at a time. */
export class Backlinks {
  private readonly targets = new Map<string, string[]>();
  private readonly sources = observable.map<string, Set<string>>();

  constructor(private readonly workspace: Pick<WorkspaceCore, 'replica' | 'onClose'>) {
    const { replica, onClose } = workspace;
    for (const note of replica.all('notes')) this.read(note.id, note);
    onClose(replica.onNoteChange((id, note) => this.read(id, note)));
  }

  /** Observable. The latest study date comes first. */
  to(id: string): Note[] {
    return [...(this.sources.get(id) ?? [])]
      .flatMap((source) => this.workspace.replica.get('notes', source) ?? [])
      .sort((a, b) => compareTimes(b.studyDate, a.studyDate));
  }

  private read(id: string, note: Note | undefined) {
    const linked = linkedNoteIds(note?.body ?? '');
    if (linked.length === 0 && !this.targets.has(id)) return;
    const before = this.targets.get(id) ?? [];
    const after = linked.filter((target) => target !== id);
    if (before.join() === after.join()) return;
    this.targets.set(id, after);
    runInAction(() => {
      for (const target of before) this.sources.get(target)!.delete(id);
      for (const target of after) {
        if (!this.sources.has(target)) this.sources.set(target, new Set());
        this.sources.get(target)!.add(id);
      }
    });
  }
}
