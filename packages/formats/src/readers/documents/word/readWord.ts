import { baseName, splitPath } from '../../../files/ImportFile';
import { Unreadable } from '../../../Skip';
import type { ReadDocument } from '../documentNote';
import type { OfficeFile } from '../OfficeFile';
import { childOf, elementsIn, textIn } from '../readXml';
import { WordBody, type WordParts } from './WordBody';
import { WordLists } from './WordLists';
import { WordStyles } from './WordStyles';

export async function readWord(file: OfficeFile): Promise<ReadDocument> {
  const main = (await relationsOf('', file)).parts.get('officeDocument') ?? 'word/document.xml';
  // Spreadsheets and slides are packed the same way.
  if (/^\/?(?:xl|ppt|theme)\//.test(main)) throw new Unreadable('unsupported');
  if (!file.has(main)) throw new Unreadable('damaged');
  const { parts, targets } = await relationsOf(main, file);
  const pathOf = (kind: string) => parts.get(kind) ?? `word/${kind}.xml`;

  const notes: WordParts['notes'] = new Map();
  for (const kind of ['footnote', 'endnote', 'comment']) {
    const path = pathOf(`${kind}s`);
    if (!file.has(path)) continue;
    const { targets } = await relationsOf(path, file);
    for (const element of elementsIn(await file.xml(path), kind)) {
      notes.set(`${kind}Reference ${element.attributes.id}`, { element, targets });
    }
  }
  const styles = new WordStyles(await file.templateXml(pathOf('styles')));
  const lists = new WordLists(await file.templateXml(pathOf('numbering')));
  const reader = new WordBody({ file, styles, lists, notes }, targets);
  await file.xml(main, (element, parent) => {
    if (parent.name === 'body') reader.read(element);
    return parent.name === 'body';
  });

  const properties = await file.xml('docProps/core.xml');
  return {
    body: reader.text.finish(),
    title: reader.text.title,
    created: textIn(childOf(properties, 'created')),
    updated: textIn(childOf(properties, 'modified')),
  };
}

/** What a part points to: by id, and by kind. */
async function relationsOf(part: string, file: OfficeFile) {
  const { folder } = splitPath(part);
  const targets = new Map<string | undefined, string>();
  const parts = new Map<string, string>();
  const relations = await file.xml(`${folder}_rels/${baseName(part)}.rels`);
  for (const { attributes } of elementsIn(relations)) {
    const { Id, Type = '', Target = '' } = attributes;
    const target = /^(?:\/|\w+:)/.test(Target) ? Target : folder + Target;
    targets.set(Id, target);
    parts.set(baseName(Type), target);
  }
  return { targets, parts };
}
