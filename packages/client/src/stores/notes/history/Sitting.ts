import { noteLimits, type Note } from '@notebook/model';
import type { Ports } from '../../../ports';
import { Deletion, wholeText } from './Deletion';
import type { HistoryStore } from '../HistoryStore';

/** A note left open this long without an edit starts a new sitting. */
const breakMs = 30 * 60_000;
/** Further sentences share one version, so that false starts cannot push out the note's past. */
const mostSentenceVersions = 5;
/** Less than this turns up in a note again by chance. */
const shortestRecognised = 8;
const mostRemembered = 200;

/** Watches one open note's edits, and keeps a version before those worth going back on. */
export class Sitting {
  private lastEditAt = -Infinity;
  private deletion: Deletion | null = null;
  /** The text of the sitting's first version, and of its latest. */
  private kept = { first: '', latest: '' };
  private sentenceVersions = 0;
  private gathered: { id: string; sentences: string[] } | null = null;
  private deleted: string[] = [];

  constructor(
    private readonly history: HistoryStore,
    private readonly ports: Pick<Ports, 'clock' | 'newId'>,
  ) {}

  /** For a new note, which has no earlier state to keep. */
  begin(): void {
    this.lastEditAt = this.ports.clock.now();
  }

  beforeStoring(stored: Note, edited: Note): void {
    const isNewSitting = this.ports.clock.now() - this.lastEditAt > breakMs;
    this.begin();
    if (isNewSitting || !this.deletion?.extend(stored, edited)) {
      this.endDeletion();
      this.deletion = new Deletion(stored);
      this.deletion.extend(stored, edited);
    }
    if (isNewSitting) {
      this.keep(this.deletion, 'sitting');
      this.kept.first = this.kept.latest;
      this.sentenceVersions = 0;
      this.gathered = null;
    }
    this.cover(this.deletion);
  }

  /** Whether a change from outside returns text that was deleted here. */
  bringsBack(before: string, after: string): boolean {
    return [...this.deleted, this.deletion?.text.trim() ?? ''].some(
      (text) => text.length >= shortestRecognised && after.includes(text) && !before.includes(text),
    );
  }

  private endDeletion() {
    if (!this.deletion) return;
    if (this.deletion.kept === 'gathered') {
      this.gathered?.sentences.push(...this.deletion.sentences);
    }
    const text = this.deletion.text.trim();
    if (text.length < shortestRecognised) return;
    this.deleted = [...this.deleted, text].slice(-mostRemembered);
  }

  private cover(deletion: Deletion) {
    if (deletion.kept === 'alone') return;
    if (deletion.isLarge) return this.keep(deletion, 'deletion');
    const { first, latest } = this.kept;
    const isKept = (sentence: string) => first.includes(sentence) || latest.includes(sentence);
    if (deletion.kept === 'gathered' || deletion.sentences.every(isKept)) return;
    if (this.sentenceVersions++ < mostSentenceVersions) this.keep(deletion, 'deletion');
    else this.gather(deletion);
  }

  private keep(deletion: Deletion, reason: 'sitting' | 'deletion') {
    deletion.kept = 'alone';
    this.kept.latest = wholeText(deletion.from);
    this.history.keep(deletion.from, reason);
  }

  /** Writes one version again and again: the note before this deletion, then what earlier ones took. */
  private gather(deletion: Deletion) {
    const { from } = deletion;
    const bodyWith = (earlier: string[]) => [from.body, ...earlier].join('\n\n');
    if (!this.gathered || bodyWith(this.gathered.sentences).length > noteLimits.body) {
      this.gathered = { id: this.ports.newId(), sentences: [] };
    }
    deletion.kept = 'gathered';
    const { id, sentences } = this.gathered;
    const gathers = sentences.length > 0 && { gathers: sentences.length };
    this.history.keep({ ...from, body: bodyWith(sentences) }, 'deletion', { id, ...gathers });
  }
}
