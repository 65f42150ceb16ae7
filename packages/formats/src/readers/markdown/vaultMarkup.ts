import { baseName } from '../../files/ImportFile';

export interface VaultText {
  body: string;
  tags: string[];
  attachments: string[];
}

const code = /(^(?:```|~~~)[^]*?(?:^(?:```|~~~)|$(?![^]))|`[^`\n]+`)/m;
const wikilink = /(!?)\[\[([^[\]\n]{1,300})\]\]/g;
const picture = /!\[[^[\]\n]{0,300}\]\(<?([^()\n>]{1,500})>?\)/g;
const inlinePicture = /!\[([^[\]\n]{0,300})\]\(data:[^()\s]*\)/g;
// Bear closes a tag of several words with a second mark.
const hashtag = /(?:^|\s)#(?:([^\s#][^#\n]{0,37} [^\s#]{1,30})#(?=\s|$)|([\p{L}\p{M}\p{N}_/-]+))/gu;
const attachmentName = /\.(?!md$)[a-z][a-z\d]{1,3}$/i;

/** Reads what Obsidian and Bear add to Markdown. Wikilinks become the words that they show. */
export function readVaultMarkup(text: string): VaultText {
  const tags: string[] = [];
  const attachments: string[] = [];

  function readProse(prose: string): string {
    for (const [, phrase, word = ''] of prose.matchAll(hashtag)) {
      // "Sermon #3" and "#1-4" are numbers.
      if (phrase || /[^\d_/-]/.test(word)) tags.push(phrase ?? word);
    }
    const withoutData = prose.replace(inlinePicture, (_, label: string) => {
      attachments.push(label || `#${attachments.length + 1}`);
      return label;
    });
    for (const [, address = ''] of withoutData.matchAll(picture)) {
      if (!address.includes('://')) attachments.push(baseName(address.replaceAll('%20', ' ')));
    }
    return withoutData.replace(wikilink, (_, embed: string, link: string) => {
      const [target = ''] = link.split(/[|#]/, 1);
      if (!embed || !attachmentName.test(target)) return wikilinkText(link);
      attachments.push(baseName(target));
      return `[${baseName(target)}]`;
    });
  }

  const parts = text.split(code).map((part, index) => (index % 2 ? part : readProse(part)));
  return { body: parts.join(''), tags, attachments };
}

export function withoutWikilinks(text: string): string {
  return text.replace(wikilink, (_, _embed, link: string) => wikilinkText(link));
}

function wikilinkText(link: string): string {
  const [target = '', label] = link.split(/\\?\|/);
  // A Bible kept as a vault has a file for each chapter and a heading for each verse.
  return (
    label ||
    target
      .replace(/(\d)#\^?v?(\d+)$/, '$1:$2')
      .replace(/^#/, '')
      .replace('#', ' › ')
  );
}
