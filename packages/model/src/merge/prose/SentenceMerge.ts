import { readPhotoLine, writePhotoLine } from '../../photos';
import type { Versions } from '../Versions';
import { alignVersions, type Row } from './alignVersions';
import { combineAdditions, combineBeforeStop, longerForm } from './combineAdditions';
import { interleave, type Loose } from './interleave';
import { mergeMarkers } from './layOut';
import { sides, type Form, type Forms, type Piece, type Side } from './Piece';
import { Version } from './Version';
import { wordsOf } from './words';

type Shared = Row & Required<Pick<Row, Side>>;
type SharedForms = Forms & Record<Side, Form>;

const otherSide = { local: 'remote', remote: 'local' } as const;

/** One pass over the old sentences, which takes in each side's new ones on the way. */
export class SentenceMerge {
  readonly pieces: Piece[] = [];
  private readonly base: Version;
  private readonly local: Version;
  private readonly remote: Version;
  /** How many of each side's sentences are dealt with. */
  private readonly taken = { local: 0, remote: 0 };
  /** Those since the last piece that both sides have. */
  private loose: Record<Side, Loose[]> = { local: [], remote: [] };
  /** By their new place: sentences that a side moved, as the other side left them. */
  private readonly moved = { local: new Map<number, Piece>(), remote: new Map<number, Piece>() };
  /** The place, among the old sentences, after the last one that each side has. */
  private readonly place = { local: 0, remote: 0 };

  constructor({ base, local, remote }: Versions<string>, spansWhole: boolean) {
    this.base = new Version(base ?? '', spansWhole);
    this.local = new Version(local, spansWhole);
    this.remote = new Version(remote, spansWhole);
    const edited = { local: this.local.sentences, remote: this.remote.sentences };
    const rows = alignVersions(base === undefined ? base : this.base.sentences, edited);
    for (const row of rows) for (const side of sides) this[side].link(row[side]);
    const moved = new Set(rows.filter((row) => sides.some((side) => this.follow(row, side))));
    rows.forEach((row, index) => {
      for (const side of sides) if (row[side]) this.takeNew(side, row[side][0]);
      if (row.local && row.remote) this.takeShared(row as Shared);
      else if (!moved.has(row)) for (const side of sides) this.takeIfChanged(row, side, index);
      for (const side of sides) {
        if (!row[side]) continue;
        this.taken[side] = Math.max(this.taken[side], row[side][1]);
        this.place[side] = index + 1;
      }
    });
    for (const side of sides) this.takeNew(side, this[side].sentences.length);
    this.add([], {});
  }

  /** Says whether `side` moved the sentence. The other side's edit then goes with it. */
  private follow(row: Row, side: Side): boolean {
    const other = otherSide[side];
    if (row[side] || !row[other]) return false;
    const forms = this.formsOf(row);
    const index = forms.base!.text ? this[side].onlyPlaceOf(forms.base!.text) : undefined;
    if (index === undefined || this.moved[side].has(index)) return false;
    const form = this[side].formAt([index, index + 1]);
    const marker = mergeMarkers({ ...forms, [side]: form });
    this.moved[side].set(index, { text: forms[other]!.text, [side]: form, marker });
    return true;
  }

  private takeNew(side: Side, upTo: number) {
    for (; this.taken[side] < upTo; this.taken[side]++) {
      const index = this.taken[side];
      const form = this[side].formAt([index, index + 1]);
      const piece = this.moved[side].get(index) ?? { text: form.text, [side]: form };
      this.loose[side].push({ piece, side, place: this.place[side] });
    }
  }

  /** The other side deleted the sentence, without having seen this edit. */
  private takeIfChanged(row: Row, side: Side, place: number) {
    const { base, [side]: form } = this.formsOf(row);
    if (!form || form.text === base!.text) return;
    const { text } = form;
    const piece: Piece = { text, [side]: form, conflict: { kind: 'deleted', forms: [text, ''] } };
    this.loose[side].push({ piece, side, place });
  }

  private takeShared(row: Shared) {
    const forms = this.formsOf(row) as SharedForms;
    const [base, local, remote] = [forms.base?.text, forms.local.text, forms.remote.text];
    const isAtEnd = row.base !== undefined && this.base.endsLine(row.base);
    const bothChanged = local !== base && remote !== base && local !== remote;
    const photo = bothChanged && mergeCaptions({ base, local, remote });
    if (photo) return this.add([{ ...forms, text: photo }], forms);
    const ending = isAtEnd && this.mergeEndings(row, forms, bothChanged);
    if (ending) return this.add([ending], ending);
    let text: string | undefined = local === base ? remote : local;
    if (bothChanged && base === undefined) text = longerForm(local, remote);
    else if (bothChanged)
      text = isAtEnd ? combineBeforeStop({ base: base!, local, remote }) : undefined;
    this.add(text === undefined ? this.bothForms(row, forms) : [{ ...forms, text }], forms);
  }

  /** Each side's added words stay together, however many sentences they make. */
  private mergeEndings(row: Shared, own: SharedForms, bothChanged: boolean): Piece | undefined {
    const local = this.local.withRest(row.local);
    const remote = this.remote.withRest(row.remote);
    if (!bothChanged && (local[1] === row.local[1] || remote[1] === row.remote[1])) return;
    const whole = { ...row, local, remote };
    if (sides.some((side) => this.holdsMoved(side, whole[side]))) return;
    const forms = this.formsOf(whole) as Required<Forms>;
    const base = forms.base.text;
    const combined = combineAdditions({ base, local: forms.local.text, remote: forms.remote.text });
    if (!combined) return;
    const { text, rewriter } = combined;
    for (const side of sides) this.taken[side] = whole[side][1];
    // Words that make a sentence of their own leave the rewritten one as it is.
    const addsToIt =
      rewriter && wordsOf(own[otherSide[rewriter]].text).length > wordsOf(base).length;
    if (!addsToIt) return { ...forms, text };
    return {
      ...forms,
      text,
      conflict: { kind: 'joined', forms: [forms.remote.text, forms.local.text], text },
    };
  }

  private holdsMoved(side: Side, [from, to]: [number, number]): boolean {
    for (let index = from; index < to; index++) if (this.moved[side].has(index)) return true;
    return false;
  }

  /** Side by side in a paragraph, or on two lines if they are the whole line. */
  private bothForms(row: Shared, forms: SharedForms): Piece[] {
    const [first, second] = [forms.remote.text, forms.local.text];
    const isLine = sides.every((side) => !forms[side].gap && this[side].endsLine(row[side]));
    return [
      { ...forms, text: first, conflict: { kind: 'pair', forms: [first, second] } },
      { ...forms, text: second, startsLine: isLine },
    ];
  }

  private add(shared: Piece[], forms: Forms) {
    const { remote, local } = this.loose;
    if (remote.length + local.length > 0) {
      const between = interleave(remote, local, this.pieces.at(-1) ?? {}, forms);
      for (const piece of between) this.pieces.push(piece);
      this.loose = { local: [], remote: [] };
    }
    this.pieces.push(...shared);
  }

  private formsOf({ base, local, remote }: Row): Forms {
    return {
      base: base && this.base.formAt(base),
      local: local && this.local.formAt(local),
      remote: remote && this.remote.formAt(remote),
    };
  }
}

/** For a photo that both sides captioned: it stays one photo, with the words of both. */
function mergeCaptions(lines: Versions<string>): string | undefined {
  const [base, local, remote] = [lines.base ?? '', lines.local, lines.remote].map(readPhotoLine);
  if (!local || local.id !== remote?.id) return undefined;
  const captions = { base: base?.caption, local: local.caption, remote: remote.caption };
  const { pieces } = new SentenceMerge(captions, false);
  return writePhotoLine(local, pieces.map(({ text }) => text).join(' '));
}
