import { EditorView } from '@codemirror/view';
import { headingScale } from '@/components/FormattedText';
import { fonts, typography, type ColorName, type Colors } from '@/ui';

/** The theme reads its colours from these, so a change of appearance rebuilds nothing. */
export function colorVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));
}

const color = (name: ColorName) => `var(--${name})`;

export const notebookTheme = EditorView.theme({
  '&': { color: color('ink'), fontSize: `${typography.writing.fontSize}` },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    fontFamily: fonts.regular,
    lineHeight: `${typography.writing.lineHeight}`,
    overflow: 'visible',
    flexGrow: 1,
  },
  '.cm-content': { padding: '14px 0 96px', minWidth: 0, caretColor: color('accent') },
  '.cm-line': { padding: 0 },
  '.cm-placeholder': { color: color('muted') },

  '.md-heading': {
    fontFamily: fonts.bold,
    fontSize: `${headingScale(3)}em`,
    padding: '0.6em 0 0.2em',
  },
  '.md-heading:first-child': { paddingTop: 0 },
  '.md-heading1': { fontSize: `${headingScale(1)}em`, lineHeight: 1.4 },
  '.md-heading2': { fontSize: `${headingScale(2)}em` },
  '.md-item': { paddingLeft: 'var(--marker)', textIndent: 'calc(-1 * var(--marker))' },
  '.md-marker': { wordSpacing: '0.2em' },
  '.md-quote': { borderLeft: `3px solid ${color('line')}`, color: color('muted') },
  '.md-quote:not(.md-item)': { paddingLeft: '10px' },
  '.md-done': { color: color('muted') },

  '.md-italic': { fontFamily: fonts.italic },
  '.md-bold, .md-reference': { fontFamily: fonts.bold },
  '.md-italic.md-bold, .md-italic.md-reference, .md-heading .md-italic': {
    fontFamily: fonts.boldItalic,
  },
  '.md-code': { backgroundColor: color('sunken') },
  '.md-href': { color: color('accent'), textDecoration: 'underline' },
  '.md-struck:not(.md-mark)': { textDecoration: 'line-through' },
  '.md-reference': {
    color: color('reference'),
    backgroundColor: color('referenceGround'),
    borderRadius: '5px',
    padding: '0 3px',
    boxDecorationBreak: 'clone',
  },
  '.cm-line .md-mark': { color: color('muted'), fontFamily: fonts.regular },
  '.cm-line .md-box': { color: color('accent'), cursor: 'pointer' },
});
