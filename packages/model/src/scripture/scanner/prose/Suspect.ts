import type { BookMention } from '../bookMention';
import { anchored, dashes, letter, space } from '../characters';
import { closesPhrase } from '../following';
import type { Passage } from '../NumberReader';
import type { Scan } from '../Scan';
import { leadInOf, type LeadIn } from './leadIn';

const longerNumberAt = anchored(`[.${dashes}]\\d{4}|\\.\\d+\\.\\d{4}`);
const afterRemarkAt = anchored(`(?<=\\(|(?:${letter}|["”»])(?:,| [${dashes}]) )`);
const questionAt = anchored(`(?:${space}${letter}{1,20}){0,8}\\?`);

/** A name and numbers that may be prose, with the evidence that every kind of doubt draws on. */
export class Suspect {
  private knownLeadIn: LeadIn | undefined;

  constructor(
    readonly scan: Scan,
    readonly mention: BookMention,
    readonly passage: Passage,
  ) {}

  get leadIn(): LeadIn {
    return (this.knownLeadIn ??= leadInOf(this.scan, this.mention.start));
  }

  /** The words before it point to a book: "read", "sermon on", "in". */
  get isCued(): boolean {
    return this.leadIn === 'reading' || this.leadIn === 'study' || this.leadIn === 'pointer';
  }

  /** It closes a remark, as citations do: after a comma or a dash, or in brackets. */
  get isSetOff(): boolean {
    const { text } = this.scan;
    return (
      afterRemarkAt(text, this.mention.start) !== null && closesPhrase(text, this.passage.last)
    );
  }

  get isLowerCase(): boolean {
    return this.mention.word === this.mention.word.toLowerCase();
  }

  /** As in a phone number, "11-5555", or a date, "12.03.2027". */
  get runsIntoLongerNumber(): boolean {
    return longerNumberAt(this.scan.text, this.passage.last.end) !== null;
  }

  get opensQuestion(): boolean {
    return questionAt(this.scan.text, this.passage.last.end) !== null;
  }
}
