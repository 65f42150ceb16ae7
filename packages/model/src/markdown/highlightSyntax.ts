import type { MarkdownConfig } from '@lezer/markdown';

const delimiter = { resolve: 'Highlight', mark: 'HighlightMark' };
const equals = '='.charCodeAt(0);

/** `==words==`. Arrows (`==>`, `<==`) and longer rows of equals signs stay as they are. */
export const highlightSyntax: MarkdownConfig = {
  defineNodes: ['Highlight', 'HighlightMark'],
  parseInline: [
    {
      name: 'Highlight',
      after: 'Emphasis',
      parse(context, next, at) {
        if (next !== equals || context.char(at + 1) !== equals) return -1;
        const isEscaped = context.slice(at - 2, at - 1) === '\\';
        const before = isEscaped ? '\\' : context.slice(at - 1, at);
        const after = context.slice(at + 2, at + 3);
        if (/[=<]/.test(before) || /[=>]/.test(after)) return -1;
        return context.addDelimiter(delimiter, at, at + 2, /\S/.test(after), /\S/.test(before));
      },
    },
  ],
};
