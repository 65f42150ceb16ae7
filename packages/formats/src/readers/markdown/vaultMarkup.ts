import { shownText } from '@notebook/model';
import { decodeAddress } from '../../files/decodeAddress';
import { baseName } from '../../files/ImportFile';
import { isPassage } from '../../notes/isPassage';
import { withTimesSigns } from '../../notes/withTimesSigns';
import { hashtagsIn } from './hashtagsIn';
import { pendingLink } from './wikilinks';

export interface VaultText {
  body: string;
  tags: string[];
  attachments: string[];
}

/** The photo line for a picture's address, or undefined if the import lacks it. */
export type PhotoLineAt = (address: string, caption: string) => string | undefined;

const code = /(^(?:```|~~~)[^]*?(?:^(?:```|~~~)|$(?![^]))|`[^`\n]+`)/m;
const wikilink = /(!?)\[\[([^[\]\n]{1,300})\]\]/g;
const picture =
  /!\[((?:\\.|[^[\]\\\n]){0,1000})\]\((?:(data:[^()\s]*)|<([^<>\n]{1,500})>|((?:[^()\n]|\(\d+\)){1,500}))\)/g;
/** Stands around a photo line until it has a line to itself. It is no character of any text. */
const fence = '\uffff';
const attachmentName = /\.(?!md$)[a-z][a-z\d]{1,3}$/i;

/** Reads what Obsidian and Bear add to Markdown. Wikilinks are left for `settleWikilinks`. */
export function readVaultMarkup(text: string, photoLineAt?: PhotoLineAt): VaultText {
  const tags: string[] = [];
  const attachments: string[] = [];

  function readProse(prose: string): string {
    for (const tag of hashtagsIn(prose)) tags.push(tag);
    const withPhotos = prose.replace(picture, (whole, label: string, data, angled, bare) => {
      const address: string = data ?? pathIn(angled ?? bare);
      if (!data && address.includes('://')) return whole;
      const line = photoLineAt?.(address, captionIn(label));
      if (line) return fence + line + fence;
      attachments.push(data ? label || `#${attachments.length + 1}` : baseName(address));
      return data ? label : whole;
    });
    return withPhotos.replace(wikilink, (_, embed: string, link: string, at: number) => {
      const [target = ''] = link.split(/\\?\||#/, 1);
      if (!embed || !attachmentName.test(target)) {
        const words = wikilinkText(link);
        const canLink = words.trim() && !words.endsWith('\\') && withPhotos[at - 1] !== '\\';
        return canLink ? pendingLink(target, words) : words;
      }
      const line = photoLineAt?.(target, captionIn(link.split('|')[1] ?? ''));
      if (line) return fence + line + fence;
      attachments.push(baseName(target));
      return `[${baseName(target)}]`;
    });
  }

  const parts = text
    .split(code)
    .map((part, index) => (index % 2 ? part : readProse(withTimesSigns(part))));
  const body = parts.join('');
  return { body: body.includes(fence) ? withPhotosAlone(body) : body, tags, attachments };
}

/** A bullet that held only a picture goes. */
function withPhotosAlone(text: string): string {
  const lines = text.split('\n').flatMap((line) => {
    if (!line.includes(fence)) return line;
    return line.split(fence).flatMap((part, at) => {
      if (at % 2 === 0 && !shownText(part).trim()) return [];
      return at === 0 ? part.trimEnd() : part.trim();
    });
  });
  return lines.join('\n');
}

/** Without the title and the fragment that may follow it. */
function pathIn(address: string): string {
  const path = address.replace(/ "[^"]*"$/, '').replace(/(\.\w+)#.*$/, '$1');
  return decodeAddress(path);
}

/** Obsidian takes a number there for the picture's width. */
function captionIn(label: string): string {
  return label.replace(/(?:^|\|)\d+(?:x\d+)?$/, '').replace(/\\([!-/:-@[-`{-~])/g, '$1');
}

export function withoutWikilinks(text: string): string {
  return text.replace(wikilink, (_, _embed, link: string) => wikilinkText(link));
}

function wikilinkText(link: string): string {
  const [target = '', label] = link.split(/\\?\|/);
  return label || passageIn(target) || target.replace(/^#/, '').replace('#', ' › ');
}

/** A Bible kept as a vault has a file for each chapter, as `Rom-08`, and a heading for each verse. */
function passageIn(target: string): string | undefined {
  const [, book, chapter, verses] =
    /^([^#]*[\p{L}.])[ _-]*0*(\d+)(?:#\^?v?0*(\d+(?:-\d+)?))?$/u.exec(baseName(target)) ?? [];
  if (!book) return undefined;
  const passage = `${book.replace(/[_-]/g, ' ')} ${chapter}${verses ? `:${verses}` : ''}`;
  return isPassage(passage) ? passage : undefined;
}
