import { Unreadable } from '../../../Skip';
import type { ReadDocument } from '../documentNote';
import type { OfficeFile } from '../OfficeFile';
import { childOf, textIn } from '../readXml';
import { OpenBody } from './OpenBody';
import { OpenStyles } from './OpenStyles';

const otherKinds = new Set(['spreadsheet', 'presentation', 'drawing']);

export async function readOpenDocument(file: OfficeFile): Promise<ReadDocument> {
  await file.xml('META-INF/manifest.xml', ({ name }) => {
    if (name === 'encryption-data') throw new Unreadable('password');
    return false;
  });
  if (!file.has('content.xml')) throw new Unreadable('damaged');

  const styles = new OpenStyles();
  styles.add(childOf(await file.templateXml('styles.xml'), 'styles'));
  const reader = new OpenBody(file, styles);
  await file.xml('content.xml', (element, parent) => {
    if (otherKinds.has(parent.name)) throw new Unreadable('unsupported');
    if (element.name === 'automatic-styles') styles.add(element);
    if (parent.name === 'text') reader.read(element);
    return parent.name === 'text';
  });

  const properties = childOf(await file.xml('meta.xml'), 'meta');
  return {
    body: reader.text.finish(),
    title: reader.text.title,
    created: textIn(childOf(properties, 'creation-date')),
    updated: textIn(childOf(properties, 'date')),
  };
}
