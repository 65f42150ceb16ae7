import { parseJson, type CollectionName } from '@notebook/model';

/** A stored record that could not be read, and that may have held changes the server lacks. */
export interface Damage {
  collection: CollectionName;
  id: string;
  /** The unsent writing that is still legible. Empty when none is. */
  remains: string;
}

// Quotes inside a text are escaped, so no text can pass for one of these keys.
const unsentCopy = /"local":[^]*?(?="pending":|$)/;
const writing = /"(?:title|name|body|note)":"((?:[^"\\]+|\\u[\da-f]{4}|\\[^u])*)/g;
const addedWriting = /(?:"(?:title|body)":\[|\],)\[\d+,\d+,"((?:[^"\\]+|\\u[\da-f]{4}|\\[^u])*)/g;
const agreedEnding = /"baseRev":"[^"]*"(?:,"(?:lineage|notice)":\{[^{}]*\})*\}$/;

/** Null when the record surely held only what the server has too. */
export function damageIn(
  collection: CollectionName,
  id: string,
  stored: string,
  edits = '',
): Damage | null {
  const [unsent = ''] = unsentCopy.exec(stored) ?? [];
  const [unsentEdits = ''] = unsentCopy.exec(edits) ?? [];
  if (!unsent && !edits && agreedEnding.test(stored)) return null;
  const texts = [...unsent.matchAll(writing), ...unsentEdits.matchAll(addedWriting)].map(
    ([, text]) => parseJson<string>(`"${text}"`) ?? text,
  );
  return { collection, id, remains: texts.filter(Boolean).join('\n\n') };
}
