import { strToU8, zipSync, type Zippable } from 'fflate';
import type { Handout } from '../../handouts/Handout';
import type { PhotoFiles } from '../../handouts/handoutPage';
import { safeFileName } from '../FileNames';
import { WordParagraphs } from './WordParagraphs';
import * as parts from './wordParts';

export interface WordFile {
  name: string;
  mimeType: string;
  content: Uint8Array;
}

/** A note as a .docx to go on with in Word: real headings, lists and links, and its photos. */
export function wordFile(handout: Handout, photoFiles: PhotoFiles = new Map()): WordFile {
  const { language, title, byline, blocks, passages } = handout;
  const paragraphs = new WordParagraphs(photoFiles);
  const links = passages.flatMap(({ label, link }) => [
    { text: ' · ' },
    { text: label, href: link },
  ]);
  const body = [
    title && paragraphs.ofRuns([{ text: title }], 'Title'),
    paragraphs.ofRuns([{ text: byline }], 'Subtitle'),
    ...blocks.map((block) => paragraphs.ofBlock(block)),
    ...(links.length > 0 ? [paragraphs.ofRuns([]), paragraphs.ofRuns(links.slice(1))] : []),
  ];
  const ownParts = ['styles', 'numbering', 'settings'].map((kind) => ({
    kind,
    target: `${kind}.xml`,
  }));
  const texts = {
    '[Content_Types].xml': parts.contentTypesPart(),
    '_rels/.rels': parts.relationsPart([{ kind: 'officeDocument', target: 'word/document.xml' }]),
    'word/document.xml': parts.wordPart('document', `<w:body>${body.join('')}</w:body>`),
    'word/_rels/document.xml.rels': parts.relationsPart([...paragraphs.relations, ...ownParts]),
    'word/styles.xml': parts.stylesPart(language),
    'word/numbering.xml': parts.numberingPart(paragraphs.lists),
    'word/settings.xml': parts.settingsPart(),
  };
  const files: Zippable = {};
  for (const [path, text] of Object.entries(texts)) files[path] = strToU8(text);
  for (const [id, bytes] of photoFiles) files[`word/media/${id}.jpg`] = [bytes, { level: 0 }];
  const name = `${safeFileName(title, safeFileName(byline, '_'))}.docx`;
  return { name, mimeType: parts.wordMimeType, content: zipSync(files) };
}
