import {
  isLanguage,
  parseJson,
  type Language,
  type LectionaryCalendar,
  type Timestamp,
} from '@notebook/model';
import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { Ports, StorageArea } from '../../ports';

export interface DeviceValues {
  /** The last language chosen here, for the screens before sign-in. */
  language: Language | null;
  /** It was chosen on the front page, and no account has taken it yet. */
  languageAwaitsAccount: boolean;
  /** Overrides the account's Bible app on a device that lacks it. */
  bibleAppId: string | null;
  /** "Which Bible do you read?" waits until it first matters, and is asked once. */
  bibleQuestion: 'early' | 'due' | 'closed';
  noteSort: 'updated' | 'studyDate' | 'bible';
  noteSortReversed: boolean;
  /** When this device first saw notes dated up to each time in the future, the earliest first. */
  stampsAhead: { upTo: Timestamp; seenAt: Timestamp }[];
  readingTextSize: number;
  /** Where the reading view was last, as an offset in that note's text. */
  readingPlace: { noteId: string; position: number } | null;
  /** The sermon being timed, and whether it fills the screen. `since` is null while it is paused. */
  pulpit: { noteId: string; isOpen: boolean; since: number | null; earlierMs: number } | null;
  sermonMinutes: number;
  /** Whose Sunday readings Reading shows, or null for none. */
  lectionaryCalendar: LectionaryCalendar | null;
  columnsCollapsed: boolean;
  /** Shows Markdown's marks while writing. */
  showMarks: boolean;
  /** Fetches every photo of the account, and evicts none. */
  keepsAllPhotos: boolean;
  /** Where a photo belongs, while the app has left for the camera. */
  awaitedPhoto: { noteId: string; caret?: number } | null;
  httpsNoticeSeen: boolean;
  /** How many notes there were when the warning that a browser may erase them was dismissed. */
  keepWarningSeenAt: number;
  arrivalNoticeSeen: boolean;
  installOfferSeen: boolean;
  /** Whether the person signed in wants notifications about groups here. Null until they say. */
  groupNews: { userId: string; isWanted: boolean } | null;
  /** A push service may hold an address for this device. */
  mayBeSubscribed: boolean;
}

const defaults: DeviceValues = {
  language: null,
  languageAwaitsAccount: false,
  bibleAppId: null,
  bibleQuestion: 'early',
  noteSort: 'updated',
  noteSortReversed: false,
  stampsAhead: [],
  readingTextSize: 19,
  readingPlace: null,
  pulpit: null,
  sermonMinutes: 30,
  lectionaryCalendar: null,
  columnsCollapsed: false,
  showMarks: false,
  keepsAllPhotos: false,
  awaitedPhoto: null,
  httpsNoticeSeen: false,
  keepWarningSeenAt: 0,
  arrivalNoticeSeen: false,
  installOfferSeen: false,
  groupNews: null,
  mayBeSubscribed: false,
};

const storageKey = 'settings';

/** Choices that belong to this device: they outlive sign-out and never sync. */
export class DeviceSettings {
  private readonly values: DeviceValues;

  private constructor(
    private readonly area: StorageArea,
    private readonly deviceLanguage: () => Language,
    stored: Partial<DeviceValues>,
  ) {
    this.values = observable({ ...defaults, ...stored });
    // Asking the device for its language is slow, and every row of a list reads it.
    makeObservable(this, { language: computed });
  }

  static async open(ports: Pick<Ports, 'storage' | 'deviceLanguage'>): Promise<DeviceSettings> {
    const area = await ports.storage.open('device');
    const [stored] = await area.read([storageKey]);
    return new DeviceSettings(area, ports.deviceLanguage, parseJson(stored) ?? {});
  }

  get language(): Language {
    return isLanguage(this.values.language) ? this.values.language : this.deviceLanguage();
  }

  /** For the front page, where no account is there yet to keep the choice. */
  chooseLanguage(language: Language): void {
    this.set('language', language);
    this.set('languageAwaitsAccount', true);
  }

  get<K extends keyof DeviceValues>(key: K): DeviceValues[K] {
    return this.values[key];
  }

  set<K extends keyof DeviceValues>(key: K, value: DeviceValues[K]): void {
    runInAction(() => (this.values[key] = value));
    // The choice holds until the app closes; a failing store is reported where writing is at stake.
    this.area.write([[storageKey, JSON.stringify(this.values)]]).catch(() => {});
  }
}
