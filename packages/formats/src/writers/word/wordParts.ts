import type { Language } from '@notebook/model';
import { escapeHtml } from '../../html/runsToHtml';

const schemas = 'http://schemas.openxmlformats.org';
const wordType = 'application/vnd.openxmlformats-officedocument.wordprocessingml';
const declaration = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

export const wordMimeType = `${wordType}.document`;
export const drawingSchemas = `${schemas}/drawingml/2006`;

export interface Relation {
  kind: string;
  target: string;
}

export interface NumberedList {
  depth: number;
  start: number;
}

/** Word refuses a whole file for one control character. */
export function escapeXml(text: string): string {
  return escapeHtml(text.replace(/(?!\t)[\p{Cc}\p{Cs}\ufffe\uffff]/gu, ' '));
}

export function wordPart(root: string, content: string): string {
  return `${declaration}<w:${root} xmlns:w="${schemas}/wordprocessingml/2006/main" xmlns:r="${schemas}/officeDocument/2006/relationships" xmlns:wp="${drawingSchemas}/wordprocessingDrawing" xmlns:a="${drawingSchemas}/main" xmlns:pic="${drawingSchemas}/picture">${content}</w:${root}>`;
}

/** Their ids count from `rId1`. */
export function relationsPart(relations: Relation[]): string {
  const rows = relations.map(
    ({ kind, target }, at) =>
      `<Relationship Id="rId${at + 1}" Type="${schemas}/officeDocument/2006/relationships/${kind}" Target="${escapeXml(target)}"${kind === 'hyperlink' ? ' TargetMode="External"' : ''}/>`,
  );
  return `${declaration}<Relationships xmlns="${schemas}/package/2006/relationships">${rows.join('')}</Relationships>`;
}

export function contentTypesPart(): string {
  const parts = ['document', 'styles', 'numbering', 'settings'].map(
    (name) =>
      `<Override PartName="/word/${name}.xml" ContentType="${wordType}.${name}${name === 'document' ? '.main' : ''}+xml"/>`,
  );
  return `${declaration}<Types xmlns="${schemas}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Default Extension="jpg" ContentType="image/jpeg"/>${parts.join('')}</Types>`;
}

/** Without it, Word opens the file in its compatibility mode. */
export function settingsPart(): string {
  return wordPart(
    'settings',
    '<w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>',
  );
}

/** Word's own styles by name, so that its outline and its themes work on the note. */
export function stylesPart(language: Language): string {
  const style = (id: string, name: string, paragraph: string, run: string) =>
    `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/><w:basedOn w:val="Normal"/><w:next w:val="Normal"/><w:qFormat/><w:pPr>${paragraph}</w:pPr><w:rPr>${run}</w:rPr></w:style>`;
  const size = (points: number) => `<w:sz w:val="${points * 2}"/>`;
  const muted = '<w:color w:val="655E52"/>';
  const styles = [
    `<w:docDefaults><w:rPrDefault><w:rPr><w:rFonts w:ascii="Georgia" w:hAnsi="Georgia"/>${size(12)}<w:lang w:val="${{ en: 'en-US', pt: 'pt-BR', es: 'es-ES' }[language]}"/></w:rPr></w:rPrDefault><w:pPrDefault><w:pPr><w:spacing w:after="0" w:line="300" w:lineRule="auto"/></w:pPr></w:pPrDefault></w:docDefaults>`,
    '<w:style w:type="paragraph" w:default="1" w:styleId="Normal"><w:name w:val="Normal"/><w:qFormat/></w:style>',
    '<w:style w:type="character" w:styleId="Hyperlink"><w:name w:val="Hyperlink"/><w:rPr><w:color w:val="1F5C4D"/><w:u w:val="single"/></w:rPr></w:style>',
    style('Title', 'Title', '', `<w:b/>${size(22)}`),
    style('Subtitle', 'Subtitle', '<w:spacing w:after="280"/>', muted + size(10)),
    style('Caption', 'caption', '', muted + size(10)),
    style('Quote', 'Quote', '<w:ind w:left="720"/>', muted),
    ...[17, 15, 13, 12, 12, 12].map((points, at) =>
      style(
        `Heading${at + 1}`,
        `heading ${at + 1}`,
        `<w:keepNext/><w:spacing w:before="120" w:after="60"/><w:outlineLvl w:val="${at}"/>`,
        `<w:b/>${size(points)}`,
      ),
    ),
  ];
  return wordPart('styles', styles.join(''));
}

/** List 1 is every bullet. Each numbered list has a definition of its own, and so its own count. */
export function numberingPart(lists: NumberedList[]): string {
  const definitions = [undefined, ...lists].map((list, id) => {
    const levels = Array.from(
      { length: 9 },
      (_, depth) =>
        `<w:lvl w:ilvl="${depth}"><w:start w:val="${list?.depth === depth ? list.start : 1}"/><w:numFmt w:val="${list ? 'decimal' : 'bullet'}"/><w:lvlText w:val="${list ? `%${depth + 1}.` : '•'}"/><w:pPr><w:ind w:left="${480 * (depth + 1)}" w:hanging="360"/></w:pPr></w:lvl>`,
    );
    return `<w:abstractNum w:abstractNumId="${id}">${levels.join('')}</w:abstractNum>`;
  });
  const uses = definitions.map(
    (_, id) => `<w:num w:numId="${id + 1}"><w:abstractNumId w:val="${id}"/></w:num>`,
  );
  return wordPart('numbering', [...definitions, ...uses].join(''));
}
