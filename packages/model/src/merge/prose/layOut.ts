import { lineShape } from '../../markdown/lineShape';
import type { Form, Forms, Piece } from './Piece';
import { splitSentences } from './splitSentences';

/** The merged lines. Their breaks, markers and spaces are merged apart from the words. */
export function layOut(pieces: readonly Piece[]): string[] {
  const lines: Piece[][] = [];
  pieces.forEach((piece, index) => {
    if (startsLine(pieces, index)) lines.push([]);
    lines.at(-1)!.push(piece);
  });
  return lines.map((line) => {
    const words = line.map((piece, index) => (index ? gapBefore(piece) : '') + piece.text);
    const shared = line.find(({ local, remote }) => local && remote) ?? line[0]!;
    return (shared.marker ?? mergeMarkers(shared)) + words.join('') + tailOf(line);
  });
}

/** Indentation merges apart from the marker. Of two new markers a tick stands, or else ours. */
export function mergeMarkers(forms: Forms): string {
  const marker = ({ firstLine }: Form) => firstLine.marker;
  const split = (form: Form) => lineShape(marker(form)).markerStart;
  const isTicked = forms.remote !== undefined && lineShape(marker(forms.remote)).checked;
  return (
    changed(forms, (form) => marker(form).slice(0, split(form))) +
    changed(forms, (form) => marker(form).slice(split(form)), isTicked)
  );
}

function changed(forms: Forms, read: (form: Form) => string, remoteWins = false): string {
  const [base, local, remote] = [forms.base, forms.local, forms.remote].map(
    (form) => form && read(form),
  );
  if (local === undefined || remote === undefined) return (local ?? remote)!;
  return local === base || (remoteWins && remote !== base) ? remote : local;
}

function startsLine(pieces: readonly Piece[], index: number): boolean {
  const [earlier, before, piece] = [pieces[index - 2], pieces[index - 1], pieces[index]!];
  if (!before || (piece.startsLine ?? breaksBetween(before, piece))) return true;
  if (!piece.conflict && !before.conflict && earlier?.conflict?.kind !== 'pair') return false;
  // A sentence in question must not run together with the one beside it.
  const sentences = splitSentences(`${before.text} ${piece.text}`);
  return !sentences.some(({ end }) => end === before.text.length);
}

function breaksBetween(before: Piece, after: Piece): boolean {
  const [base, local, remote] = (['base', 'local', 'remote'] as const).map(
    (version) =>
      before[version] && after[version] && before[version].lastLine !== after[version].firstLine,
  );
  if (local === undefined || remote === undefined) return local ?? remote ?? true;
  return local === base ? remote : remote === base ? local : local || remote;
}

function gapBefore(piece: Piece): string {
  return changed(piece, ({ gap }) => gap) || ' ';
}

/** A space just typed here must stay, or the next word would stick to the last. */
function tailOf(line: Piece[]): string {
  const last = line.at(-1)!;
  const { base, local } = line.filter((piece) => piece.local).at(-1) ?? {};
  const isTypedAtEnd = last.local !== undefined && last.local.text !== base?.text;
  const isOurs = local && (isTypedAtEnd || local.lastLine.tail !== base?.lastLine.tail);
  return (isOurs ? local : (last.remote ?? last.local)!).lastLine.tail;
}
