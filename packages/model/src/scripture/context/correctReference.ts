import type { Language } from '../../text';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
import type { Reference } from '../reference';
import { referenceLabel } from '../referenceLabel';
import type { FoundReference } from '../scanner/scanText';

/**
 * The edit that makes "v. 22" name the passage that was meant. Being text, the correction stays
 * with its place through edits, merges, shares and exports, and can be undone.
 */
export function correctReference(
  { start, end }: FoundReference,
  meant: Reference,
  language: Language,
  psalms?: PsalmNumbering,
): { start: number; end: number; text: string } {
  return { start, end, text: referenceLabel(meant, language, psalms) };
}
