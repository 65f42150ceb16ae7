import type { MarkdownParts } from './frontMatter';

const pluginKey = 'excalidraw-plugin';
const section =
  /^#{1,2} (Excalidraw Data|Text Elements|Element Links|Embedded [Ff]iles|Drawing) *$/m;

export function isDrawing({ fields }: MarkdownParts): boolean {
  return fields?.has(pluginKey) ?? false;
}

/** Of an Excalidraw file: what was written above the drawing, and the words in it. */
export function withoutDrawing({ fields, body }: MarkdownParts): MarkdownParts {
  const [above = '', ...sections] = body.split(section);
  const labels = sections.filter((_, at) => sections[at - 1] === 'Text Elements');
  const texts = [above, ...labels].map((text) =>
    text.replace(/^%%$|^==⚠.*EXCALIDRAW VIEW.*$| \^[\w-]{8}$/gm, '').trim(),
  );
  return {
    fields: new Map([...(fields ?? [])].filter(([key]) => !key.startsWith('excalidraw-'))),
    body: texts.filter(Boolean).join('\n\n'),
  };
}
