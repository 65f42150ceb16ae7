import type { Language } from '../../text';
import type { PsalmNumbering } from '../psalms/psalmNumbering';
import { proseScan } from './Scan';
import { scanText, type FoundReference } from './scanText';

/**
 * The references that name their book, for text that is no whole note. Each depends on its own
 * line alone. Full names are read in every language and abbreviations in `language`.
 */
export function findNamedReferences(
  text: string,
  language: Language,
  psalms?: PsalmNumbering,
): FoundReference[] {
  return scanText(proseScan(text, language, psalms));
}
