import { changesBetween, mapPosition } from '@notebook/model';
import type { ScrollView, View } from 'react-native';

/** The scrolling page, and the two views that it is measured by. */
export interface Page {
  scroller: ScrollView;
  frame: View;
  content: View;
}

/** So much of a page is seen again on the next, so that no line is cut in two on both. */
const linesKept = 2;

/**
 * Where the reader is, as a place in the text. The page is brought back to it whenever it has
 * moved: with another text size or width, a change from another device, or a new page.
 */
export class ReadingPlace {
  readonly blocks = new Map<number, View>();
  private page: Page | undefined;
  /** How far down the page the place was when they last agreed. */
  private settledAt: number | undefined;
  /** Where the page was sent. Its arrival there is no move by the reader. */
  private sentTo: number | undefined;

  /** `position` has a fraction. It is -1 above the text, where the title is. */
  constructor(
    private text: string,
    public position = -1,
  ) {}

  /** Returns the way to let go of it. */
  attach(page: Page): () => void {
    this.page = page;
    this.settledAt = undefined;
    return () => void (this.page === page && (this.page = undefined));
  }

  follow(text: string): void {
    if (text === this.text) return;
    this.position = mapPosition(this.position, changesBetween(this.text, text));
    this.text = text;
  }

  goTo(position: number): void {
    this.position = position;
    this.settledAt = undefined;
    this.settle();
  }

  turn(pages: 1 | -1, lineHeight: number): void {
    if (!this.page) return;
    const { height } = this.page.frame.getBoundingClientRect();
    const step = Math.max(height / 2, height - linesKept * lineHeight);
    const y = Math.min(this.scrolled() + pages * step, this.farthest());
    this.goTo(this.positionAt(y));
  }

  onScroll(): void {
    if (!this.page || this.settle()) return;
    const y = this.scrolled();
    if (isNear(y, this.sentTo)) return;
    this.sentTo = undefined;
    this.position = this.positionAt(y);
    this.settledAt = this.depthOf(this.position);
  }

  /** True if the page had to be brought back to the place. */
  settle(): boolean {
    if (!this.page) return false;
    const depth = this.depthOf(this.position);
    const y = Math.min(depth, this.farthest());
    // A long note is drawn in instalments, so the page may have been too short until now.
    const fellShort = this.sentTo !== undefined && !isNear(y, this.sentTo);
    if (isNear(depth, this.settledAt) && !fellShort) return false;
    [this.settledAt, this.sentTo] = [depth, y];
    this.page.scroller.scrollTo({ y, animated: false });
    return true;
  }

  private scrolled(): number {
    const { frame, content } = this.page!;
    return frame.getBoundingClientRect().top - content.getBoundingClientRect().top;
  }

  private farthest(): number {
    const { frame, content } = this.page!;
    return Math.max(
      0,
      content.getBoundingClientRect().height - frame.getBoundingClientRect().height,
    );
  }

  private depthOf(position: number): number {
    const block = this.lastBlock((start) => start <= position);
    if (!block) return 0;
    return block.top + block.height * Math.min(1, (position - block.start) / block.length);
  }

  private positionAt(y: number): number {
    const block = this.lastBlock((start) => this.measure(start).top <= y + 0.5);
    if (!block) return -1;
    return (
      block.start + block.length * Math.max(0, Math.min(0.999, (y - block.top) / block.height))
    );
  }

  /** By halving, so that a scroll measures a handful of blocks in a note of any length. */
  private lastBlock(isPassed: (start: number) => boolean) {
    const starts = [...this.blocks.keys()].sort((a, b) => a - b);
    let [low, high] = [0, starts.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (isPassed(starts[middle]!)) low = middle + 1;
      else high = middle;
    }
    const start = starts[low - 1];
    if (start === undefined) return undefined;
    const length = (starts[low] ?? this.text.length + 1) - start;
    return { start, length, ...this.measure(start) };
  }

  private measure(start: number) {
    const { top, height } = this.blocks.get(start)!.getBoundingClientRect();
    return { top: top - this.page!.content.getBoundingClientRect().top, height: height || 1 };
  }
}

function isNear(y: number, other: number | undefined): boolean {
  return other !== undefined && Math.abs(y - other) < 1.5;
}
