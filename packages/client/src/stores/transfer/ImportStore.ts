import type { DateOrder, FolderUse, ImportContents, ImportFile } from '@notebook/formats';
import type { Language } from '@notebook/model';
import { makeObservable, observable, observableRef, runInAction } from 'mobx';
import { TaskCancelled, type Task } from '../../scheduler';
import type { ImportWorkspace } from './ImportWorkspace';
import type { ImportPlan } from './ImportPlan';
import { receiptFor, undoImport, withStoppedPart } from './ImportReceipt';
import type { ImportReceipt, UndoResult } from './ImportReceipt';
import { planImport } from './planImport';
import { saveImport } from './saveImport';
import { savePictures } from './savePictures';
import { settlePlan } from './settlePlan';

export type ImportStep =
  'choosing' | 'reading' | 'preview' | 'recounting' | 'saving' | 'done' | 'undoing';

/** How the last attempt ended, when it added nothing. */
export type ImportOutcome =
  { kind: 'unreadable' | 'storage-full' | 'cancelled' } | ({ kind: 'undone' } & UndoResult);

const receiptKey = 'transfer/last-import';
/** Reading takes about this share of the time before the preview, and planning the rest. */
const readingShare = 0.7;
/** And pictures this share of the saving, where there are any. */
const picturesShare = 0.9;

/** One import at a time: choose files, preview, save. */
export class ImportStore {
  step: ImportStep = 'choosing';
  percent = 0;
  plan: ImportPlan | null = null;
  /** Decides what the abbreviations in the imported notes mean. */
  language: Language = 'en';
  dateOrder: DateOrder | undefined = undefined;
  /** A date of these files that reads two ways, such as 01/02/2024. */
  ambiguousDate: string | undefined = undefined;
  /** The names of the folders that tell these notes apart. */
  folders: string[] = [];
  folderUse: FolderUse = 'nothing';
  outcome: ImportOutcome | null = null;
  receipt: ImportReceipt | null = null;
  private files: readonly ImportFile[] = [];
  private contents: ImportContents | null = null;
  private task?: Task;
  private running: Promise<void> = Promise.resolve();

  constructor(private readonly workspace: ImportWorkspace) {
    makeObservable(this, {
      step: observable,
      percent: observable,
      plan: observableRef,
      language: observable,
      dateOrder: observable,
      ambiguousDate: observable,
      folders: observableRef,
      folderUse: observable,
      outcome: observableRef,
      receipt: observableRef,
    });
    workspace.onClose(() => this.cancel());
  }

  /** How far the last import had come, if the app was closed before its last note. Observable. */
  get stopped(): { arrived: number; total: number } | null {
    const { replica } = this.workspace;
    if (!this.receipt?.unfinished || !replica.loaded) return null;
    const notes = this.receipt.added.notes ?? [];
    const arrived = notes.filter(([id]) => replica.get('notes', id)).length;
    return arrived < notes.length ? { arrived, total: notes.length } : null;
  }

  /** The readers and the receipt are large, so they load when the screen opens. */
  async enter(): Promise<void> {
    // A failure is reported when files are chosen, which tries again.
    import('@notebook/formats').catch(() => {});
    if (this.receipt) return;
    const stored = await this.workspace.area
      .read([receiptKey])
      .then(([json]) => JSON.parse(json ?? 'null'))
      .catch(() => null);
    this.set({ receipt: this.receipt ?? stored });
  }

  /** Saving and undoing carry on without the screen. Anything else ends with it. */
  leave(): void {
    if (this.step !== 'saving' && this.step !== 'undoing') void this.cancel();
  }

  /** The device would not hand the files over. */
  giveUp(): void {
    this.finish({ outcome: { kind: 'unreadable' } });
  }

  async choose(files: readonly ImportFile[]): Promise<void> {
    if (files.length === 0) return;
    const { language } = this.workspace.preferences;
    this.hold(files);
    this.set({ language, dateOrder: undefined, ambiguousDate: undefined, plan: null });
    this.set({ folderUse: 'nothing' });
    return this.preview('reading');
  }

  setLanguage(language: Language): Promise<void> {
    this.set({ language });
    return this.preview('recounting');
  }

  setFolderUse(folderUse: FolderUse): Promise<void> {
    this.set({ folderUse });
    return this.preview('recounting');
  }

  setDateOrder(dateOrder: DateOrder): Promise<void> {
    this.set({ dateOrder });
    return this.preview('reading');
  }

  /** All or nothing: an import that is cancelled, or fills the device, is taken back. */
  async confirm(): Promise<void> {
    const { plan: previewed, workspace } = this;
    if (!previewed || this.step !== 'preview') return;
    await this.run('saving', async (task) => {
      await this.enter();
      const earlier = this.receipt;
      const plan = await settlePlan(previewed, workspace);
      const fileNames = [...new Set(this.files.map(({ name }) => name.replace(/\/.*/s, '/')))];
      const receipt = receiptFor(plan, fileNames, workspace);
      const bothParts = withStoppedPart(receipt, earlier, workspace);
      try {
        await task.pace();
        // Stored first, so that what a kill leaves half done can be undone.
        await this.storeReceipt({ ...bothParts, unfinished: true });
        await task.pace();
        const share = plan.pictureNames.size + plan.lostPhotos.size > 0 ? picturesShare : 0;
        const whole = await savePictures(plan, this.files, workspace.photos, {
          dateOrder: this.dateOrder,
          pace: task.pace,
          onProgress: (fraction) => this.setPercent(fraction * share),
        });
        await saveImport(whole, workspace, task, (fraction) =>
          this.setPercent(share + fraction * (1 - share)),
        );
        // Every note is stored by now, so a mark that cannot be cleared is no reason to take them back.
        await this.storeReceipt(bothParts).catch(() => {});
        this.finish({ step: 'done', plan: whole });
      } catch (error) {
        this.set({ step: 'undoing' });
        const result = await undoImport(receipt, workspace);
        await this.storeReceipt(earlier).catch(() => {});
        const stopped = result.spared + result.unsure > 0 ? 'undone' : 'cancelled';
        this.finish({
          outcome: { kind: error instanceof TaskCancelled ? stopped : 'storage-full', ...result },
        });
      }
    });
  }

  async undo(): Promise<void> {
    const { receipt, workspace } = this;
    if (!receipt || this.step === 'undoing') return;
    await this.run('undoing', async () => {
      const result = await undoImport(receipt, workspace);
      // On a full device the receipt stays, and undoing again removes nothing more.
      await workspace.replica
        .flush()
        .then(() => this.storeReceipt(null))
        .catch(() => {});
      this.finish({ outcome: { kind: 'undone', ...result } });
    });
  }

  /** Stops whatever is going on, and returns to choosing files. */
  async cancel(): Promise<void> {
    this.task?.cancel();
    const wasSaving = this.step === 'saving';
    await this.running;
    if (!wasSaving) this.finish({});
  }

  private preview(step: 'reading' | 'recounting'): Promise<void> {
    if (step === 'reading') this.contents = null;
    return this.run(step, async (task) => {
      try {
        const { foldersOf, readImport, withFolders } = await import('@notebook/formats');
        this.contents ??= await readImport(this.files, {
          dateOrder: this.dateOrder,
          pace: task.pace,
          onProgress: (fraction) => this.setPercent(fraction * readingShare),
        });
        const { notes } = this.contents;
        this.set({ folders: [...new Set(foldersOf(notes).flat())] });
        const contents = { ...this.contents, notes: withFolders(notes, this.folderUse) };
        const plan = await planImport(contents, this.language, this.workspace, (fraction) =>
          this.advance(readingShare + fraction * (1 - readingShare), task),
        );
        const ambiguous = plan.skipped.note.find(({ reason }) => reason === 'ambiguous-date');
        this.set({ step: 'preview', plan, ambiguousDate: this.ambiguousDate ?? ambiguous?.detail });
      } catch (error) {
        if (!(error instanceof TaskCancelled)) this.giveUp();
      }
    });
  }

  private run(step: ImportStep, work: (task: Task) => Promise<void>): Promise<void> {
    this.task?.cancel();
    const task = (this.task = this.workspace.ports.scheduler.start());
    this.set({ step, percent: 0, outcome: null });
    return (this.running = this.running.then(() => work(task)).finally(() => task.finish()));
  }

  private advance(fraction: number, task: Task): Promise<void> {
    this.setPercent(fraction);
    return task.pace();
  }

  private setPercent(fraction: number) {
    const percent = Math.floor(fraction * 100);
    if (percent !== this.percent) this.set({ percent });
  }

  private async storeReceipt(receipt: ImportReceipt | null) {
    await this.workspace.area.write([[receiptKey, receipt && JSON.stringify(receipt)]]);
    this.set({ receipt });
  }

  private finish(changes: Partial<ImportStore>) {
    this.hold([]);
    this.set({ step: 'choosing', plan: null, outcome: null, ...changes });
  }

  private hold(files: readonly ImportFile[]) {
    this.files.forEach((file) => file.release?.());
    this.files = files;
    this.contents = null;
  }

  private set(changes: Partial<ImportStore>) {
    runInAction(() => Object.assign(this, changes));
  }
}
