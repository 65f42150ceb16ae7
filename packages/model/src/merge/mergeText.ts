import { inlineSpans } from '../markdown/inlineSpans';
import { lineShape } from '../markdown/lineShape';
import { layOut } from './prose/layOut';
import type { TextConflict } from './prose/Piece';
import { SentenceMerge } from './prose/SentenceMerge';
import { withoutCommonEnds } from './prose/withoutCommonEnds';
import type { Versions } from './Versions';

export type { TextConflict };

export interface MergedProse {
  text: string;
  conflicts: TextConflict[];
}

/**
 * Merges by sentence. Two edits of one sentence are never woven together, which could say what
 * neither writer did, or turn John 3:17 and 3:18 into John 3:178. Only added words join an edit.
 */
export function mergeProse(versions: Versions<string>): MergedProse {
  const { base = '', local, remote } = versions;
  if (local === remote || local === base) return { text: remote, conflicts: [] };
  if (remote === base) return { text: local, conflicts: [] };
  const { head, middle, tail } = withoutCommonEnds(versions);
  let merged = mergeSentences(middle, false);
  if (tearsEmphasis(merged, middle)) merged = mergeSentences(middle, true);
  return { ...merged, text: [...head, merged.text, ...tail].join('\n') };
}

export function mergeText(versions: Versions<string>): string {
  return mergeProse(versions).text;
}

function mergeSentences(versions: Versions<string>, spansWhole: boolean): MergedProse {
  const { pieces } = new SentenceMerge(versions, spansWhole);
  const conflicts = pieces.flatMap(({ conflict }) => conflict ?? []);
  return { text: layOut(pieces).join('\n'), conflicts };
}

/** Whether a mark lacks its partner in a line that the merge made, or would after a choice. */
function tearsEmphasis({ text, conflicts }: MergedProse, { local, remote }: Versions<string>) {
  const written = new Set(`${local}\n${remote}`.split('\n'));
  const choices = conflicts.flatMap(({ forms }) => forms);
  return (
    text.split('\n').some((line) => !written.has(line) && hasStrayMark(line)) ||
    choices.some(hasStrayMark)
  );
}

function hasStrayMark(line: string): boolean {
  const content = line.slice(lineShape(line).contentStart);
  const mark = /[*_~`]|==|\]\(/;
  return (
    mark.test(content) &&
    inlineSpans(content).some(
      (span) => !span.mark && mark.test(content.slice(span.start, span.end)),
    )
  );
}
