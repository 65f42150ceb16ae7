import {
  bibleApps,
  bibleLink,
  customAppId,
  customLink,
  defaultReader,
  findBibleApp,
  translationFor,
  translationReadIn,
  webLink,
  type BibleApp,
  type CanonSize,
  type Reader,
  type Reference,
} from '@notebook/model';
import { makeObservable, observableRef, runInAction } from 'mobx';
import type { Links } from '../../ports';
import type { DeviceSettings, PreferencesStore } from '../preferences';

/** A reference that no app opened, waiting for the user to choose what to do. */
export interface MissedLink {
  reference: Reference;
  resolve(opened: boolean): void;
}

export const sampleReference: Reference = {
  bookCode: 'JHN',
  chapter: 3,
  verseStart: 16,
  verseEnd: null,
};

/** Opens references in the reader's own Bible app. */
export class BibleLinks {
  installedIds: readonly string[] = [];
  missed: MissedLink | null = null;

  constructor(
    private readonly links: Links,
    private readonly preferences: PreferencesStore,
    private readonly device: DeviceSettings,
  ) {
    makeObservable(this, { installedIds: observableRef, missed: observableRef });
  }

  get reader(): Reader {
    const { canonSize, translationId } = this.preferences.values;
    return {
      language: this.preferences.language,
      canonSize,
      translationId,
      onAndroid: this.links.onAndroid,
    };
  }

  /** This device's own choice, the account's, an app that is installed, or else a web reader. */
  get appId(): string {
    return (
      this.device.get('bibleAppId') ??
      this.preferences.values.bibleAppId ??
      this.installedIds[0] ??
      defaultReader.id
    );
  }

  get offeredApps(): BibleApp[] {
    const { language } = this.preferences;
    return bibleApps.filter(
      (app) =>
        app.id === this.appId ||
        ((app.languages?.includes(language) ?? true) && (!app.onlyOn || this.links.onAndroid)),
    );
  }

  get choiceIsForThisDevice(): boolean {
    return this.device.get('bibleAppId') !== null;
  }

  /** What is to be asked now. Never what was chosen already, here or on another device. */
  get question(): 'bible' | 'psalms' | null {
    if (this.device.get('bibleQuestion') !== 'due') return null;
    const { bibleAppId, translationId } = this.preferences.values;
    if (!this.choiceIsForThisDevice && !bibleAppId && !translationId) return 'bible';
    return this.lacksPsalms ? 'psalms' : null;
  }

  /** Only Catholic Bibles and missals number the psalms another way. */
  get psalmsMatter(): boolean {
    const app = findBibleApp(this.appId) ?? defaultReader;
    return (
      this.preferences.values.canonSize === 73 ||
      this.preferences.psalms !== 'hebrew' ||
      (translationFor(app, this.reader) ?? translationReadIn(app, this.reader) ?? app).catholic ===
        true
    );
  }

  get lacksPsalms(): boolean {
    return this.psalmsMatter && !this.preferences.values.psalmNumbering;
  }

  raiseBibleQuestion(): void {
    if (this.device.get('bibleQuestion') === 'early') this.device.set('bibleQuestion', 'due');
  }

  closeBibleQuestion(): void {
    this.device.set('bibleQuestion', 'closed');
  }

  /** Sets the canon, and that canon's usual translation in the reader's language. */
  chooseBible(canonSize: CanonSize): void {
    const translation = translationFor(defaultReader, {
      ...this.reader,
      canonSize,
      translationId: null,
    });
    this.preferences.update({ canonSize, translationId: translation?.id ?? null });
  }

  async findInstalledApps(): Promise<void> {
    const found: string[] = [];
    for (const app of bibleApps) {
      const url = bibleLink(app, sampleReference, this.reader)!;
      // Any browser answers for an https link, so that says nothing of an app.
      if (!url.startsWith('https:') && (await this.links.isInstalled(url))) found.push(app.id);
    }
    runInAction(() => (this.installedIds = found));
  }

  choose(appId: string, { thisDeviceOnly }: { thisDeviceOnly: boolean }): void {
    this.device.set('bibleAppId', thisDeviceOnly ? appId : null);
    if (!thisDeviceOnly) this.preferences.update({ bibleAppId: appId });
  }

  /** An https link, for text that other people will read. */
  webLinkOf(reference: Reference): string {
    return webLink(reference, this.reader, this.appId);
  }

  /** Resolves to whether a link opened, after the missing-app prompt if that was needed. */
  async open(reference: Reference): Promise<boolean> {
    if (await this.links.open(this.linkOf(reference))) {
      this.raiseBibleQuestion();
      return true;
    }
    this.giveUp();
    return new Promise((resolve) => runInAction(() => (this.missed = { reference, resolve })));
  }

  retryMissed(): void {
    const missed = this.takeMissed();
    if (missed) void this.open(missed.reference).then(missed.resolve);
  }

  async openMissedOnWeb(): Promise<void> {
    const missed = this.takeMissed();
    if (!missed) return;
    await this.links.openInBrowser(this.webLinkOf(missed.reference));
    missed.resolve(true);
  }

  giveUp(): void {
    this.takeMissed()?.resolve(false);
  }

  async tryTemplate(template: string): Promise<boolean> {
    const url = customLink(template, sampleReference);
    return url !== null && this.links.open(url);
  }

  private linkOf(reference: Reference): string {
    const app = findBibleApp(this.appId);
    const template = this.appId === customAppId ? this.preferences.values.customUrlTemplate : null;
    const url = app
      ? bibleLink(app, reference, this.reader)
      : customLink(template ?? '', reference);
    return url ?? this.webLinkOf(reference);
  }

  private takeMissed(): MissedLink | null {
    const { missed } = this;
    runInAction(() => (this.missed = null));
    return missed;
  }
}
