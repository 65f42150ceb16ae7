import { normalizeEncoding } from '@exodus/bytes/encoding-lite.js';
import { Parser } from 'htmlparser2';
import { decodeAddress } from '../../../files/decodeAddress';
import { EntryText } from '../../../files/EntryText';
import type { Entry } from '../../../files/ImportFile';
import type { Findings } from '../../../Findings';
import { HtmlReader } from '../../../html/HtmlReader';
import { importLimits } from '../../../importLimits';
import { inlinePicture } from '../../../pictures/inlinePicture';
import type { ReadDocument } from '../documentNote';
import { WebPage } from './WebPage';

export async function readWebPage(
  entry: Entry,
  head: string,
  findings: Findings,
): Promise<ReadDocument> {
  const reader = new HtmlReader(({ src = '', alt: caption = '' }) => {
    const line = src.startsWith('data:')
      ? inlinePicture(src, caption, findings.pictures)
      : findings.pictureFiles.lineFor(decodeAddress(src), entry.path, { caption });
    if (!line && src) findings.skip(src.split(/[;,]/, 1)[0]!, 'embedded', entry.path);
    return line;
  });
  const page = new WebPage(reader);
  const parser = new Parser(page, { recognizeSelfClosing: true });
  // Word saves pages in Windows' own encoding, and says so in them.
  const declared = /<meta[^<>]{0,200}charset=["']?([\w-]+)/i.exec(head)?.[1] ?? '';
  const encoding = normalizeEncoding(declared) ?? undefined;
  const text = await EntryText.open(entry, () => findings.pace(), encoding);
  for await (const piece of text.pieces(importLimits.wholeBytes)) parser.write(piece);
  parser.end();
  const name = page.title.replace(/\s+/g, ' ').trim();
  return { body: reader.result.markdown, name, created: page.created };
}
