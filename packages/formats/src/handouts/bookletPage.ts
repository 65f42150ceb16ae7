import {
  compareReferences,
  referenceLabel,
  type Language,
  type PsalmNumbering,
  type Reference,
} from '@notebook/model';
import { escapeHtml } from '../html/runsToHtml';
import type { Handout } from './Handout';
import { handoutHtml, headerHtml, printablePage, type PhotoFiles } from './handoutPage';

/** A series in print. Its contents and index count in parts, since a page cannot know its number. */
export interface Booklet {
  language: Language;
  psalms?: PsalmNumbering;
  title: string;
  byline: string;
  headings: { contents: string; index: string };
  parts: { handout: Handout; references: Reference[] }[];
}

const styles = `
section { break-before: page }
nav p { display: flex; gap: 1em; margin-bottom: 3pt; break-inside: avoid }
nav a { color: inherit; text-decoration: none } nav p > :first-child { flex: 1 }
.index { columns: 2; column-gap: 3em } .index p > :first-child { flex: none }`;

export function bookletPage(booklet: Booklet, photoFiles: PhotoFiles = new Map()): string {
  const { language, title, byline, headings } = booklet;
  const parts = booklet.parts.map(({ handout }, at) => ({
    ...handout,
    title: `${at + 1}. ${handout.title}`,
  }));
  const contents = parts.map((part, at) =>
    lineHtml(linkTo(at + 1, part.title), passageHtml(part.passages[0]?.label ?? '')),
  );
  const sections = parts.map(
    (part, at) =>
      `<section id="part-${at + 1}" lang="${part.language}">${handoutHtml(part, photoFiles)}</section>`,
  );
  const index = indexOf(booklet).map(([label, numbers]) =>
    lineHtml(passageHtml(label), `<span>${numbers.map((each) => linkTo(each)).join(', ')}</span>`),
  );
  const body = [
    headerHtml(title, byline),
    `<h2>${escapeHtml(headings.contents)}</h2><nav>${contents.join('\n')}</nav>`,
    ...sections,
    index.length > 0 &&
      `<section><h2>${escapeHtml(headings.index)}</h2><nav class="index">${index.join('\n')}</nav></section>`,
  ];
  return printablePage(language, title, body.filter(Boolean).join('\n'), styles);
}

/** Each passage in Bible order, with the parts that have it. */
function indexOf({ parts, language, psalms }: Booklet): [string, number[]][] {
  const cited = parts
    .flatMap(({ references }, at) => references.map((reference) => ({ reference, number: at + 1 })))
    .sort((a, b) => compareReferences(a.reference, b.reference) || a.number - b.number);
  const index = new Map<string, number[]>();
  for (const { reference, number } of cited) {
    const label = referenceLabel(reference, language, psalms);
    index.set(label, [...(index.get(label) ?? []), number]);
  }
  return [...index];
}

const lineHtml = (start: string, end: string) => `<p>${start}${end}</p>`;
const passageHtml = (label: string) => `<span class="reference">${escapeHtml(label)}</span>`;
const linkTo = (number: number, words = `${number}`) =>
  `<a href="#part-${number}">${escapeHtml(words)}</a>`;
