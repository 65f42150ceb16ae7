import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import { headingScale } from '@/components/FormattedText/headingScale';
import { palettes, type ColorName } from '@/ui/theme/colors';
import { textMeasure } from '@/ui/theme/layout';
import { fonts, typography } from '@/ui/theme/typography';
import type { EditorSettings } from '../bridge/messages';

/** The theme reads its colours and size from these, so a change of appearance rebuilds nothing. */
export function themeVariables({ appearance, textScale }: EditorSettings): Extension {
  const colors = Object.entries(palettes[appearance]).map(([name, value]) => `--${name}: ${value}`);
  const style = [...colors, `--scale: ${textScale}`, `color-scheme: ${appearance}`].join('; ');
  return EditorView.editorAttributes.of({ style });
}

const color = (name: ColorName) => `var(--${name})`;
const scaled = (length: unknown) => `calc(${length} * var(--scale))`;
const marker = 'calc(0.95em + var(--digits) * 0.55em)';
const inMargin = { position: 'absolute', left: 'calc(var(--inset) + var(--depth) * 1.5em)' };

export const notebookTheme = EditorView.theme({
  '&': { height: '100%', color: color('ink'), fontSize: scaled(typography.writing.fontSize) },
  '&.cm-focused': { outline: 'none' },
  '.cm-scroller': {
    padding: '0 16px',
    overflowX: 'hidden',
    overscrollBehavior: 'contain',
    justifyContent: 'center',
    fontFamily: fonts.regular,
    lineHeight: 'var(--leading)',
    '--leading': scaled(typography.writing.lineHeight),
    '--gap': '0.35em',
    WebkitTextSizeAdjust: '100%',
    WebkitTapHighlightColor: 'transparent',
  },
  '.cm-content': {
    padding: 'calc(var(--gap) * 1.5) 0 96px',
    minWidth: 0,
    maxWidth: `${textMeasure}px`,
    caretColor: color('accent'),
  },
  '.cm-line': { '--inset': '0px', position: 'relative', padding: '0 0 var(--gap) var(--inset)' },
  '.cm-placeholder': { color: color('muted') },
  '.md-blank': { paddingBottom: 0 },
  '.md-heading': {
    fontFamily: fonts.bold,
    fontSize: `${headingScale(3)}em`,
    paddingTop: '0.4em',
    paddingBottom: '0.15em',
  },
  '.md-heading:first-child, .md-blank + .md-heading': { paddingTop: 0 },
  '.md-heading1': { fontSize: `${headingScale(1)}em`, lineHeight: 1.4 },
  '.md-heading2': { fontSize: `${headingScale(2)}em` },
  '.md-quote': {
    '--inset': '14px',
    boxShadow: `inset 3px 0 ${color('line')}`,
    color: color('muted'),
  },
  '.md-rule': {
    background: `linear-gradient(${color('line')} 0 0) 0 45% / 100% 1px no-repeat`,
  },
  '.md-item': {
    paddingLeft: `calc(var(--inset) + var(--depth) * 1.5em + ${marker})`,
    paddingBottom: '0.2em',
  },
  '.md-item::before': { ...inMargin, color: color('accent'), whiteSpace: 'nowrap' },
  '.md-bullet::before': { content: '"•"', marginLeft: '0.35em', transform: 'scale(1.5)' },
  '.md-numbered::before': { content: 'attr(data-number)', marginLeft: '0.15em' },
  '.md-task': { '--digits': '1.5 !important', paddingBottom: 'var(--gap)' },
  // The character is for screen readers.
  '.md-task::before': {
    content: '"☐"',
    top: 'calc(var(--leading) / 2 - 0.55em)',
    width: '1.2em',
    height: '1.2em',
    boxSizing: 'border-box',
    border: `1.5px solid ${color('muted')}`,
    borderRadius: '0.32em',
    color: 'transparent',
    cursor: 'pointer',
  },
  '.md-done': { color: color('muted') },
  '.md-task.md-done::before': { content: '"☑"', border: 'none', background: color('accent') },
  '.md-task.md-done::after': {
    ...inMargin,
    content: '""',
    top: 'calc(var(--leading) / 2 - 0.35em)',
    width: '0.26em',
    height: '0.55em',
    marginLeft: '0.41em',
    border: `solid ${color('onAccent')}`,
    borderWidth: '0 2px 2px 0',
    transform: 'rotate(45deg)',
    cursor: 'pointer',
  },
  '.md-italic': { fontFamily: fonts.italic },
  '.md-bold': { fontFamily: fonts.bold },
  '.md-italic.md-bold, .md-heading .md-italic': { fontFamily: fonts.boldItalic },
  '.md-code': { backgroundColor: color('sunken') },
  '.md-highlight': { backgroundColor: color('highlight') },
  '.md-reference': {
    color: color('reference'),
    textDecoration: 'underline',
    textDecorationColor: `color-mix(in srgb, ${color('reference')} 40%, transparent)`,
    textDecorationThickness: '1px',
    textUnderlineOffset: '0.2em',
  },
  '.md-href': { color: color('accent'), textDecoration: 'underline' },
  '.md-noteId': { color: color('accent'), fontFamily: fonts.bold, textDecoration: 'none' },
  '.md-struck:not(.md-mark)': { textDecoration: 'line-through' },
  '.md-mark': { color: color('muted'), fontFamily: fonts.regular },
  '.md-match': {
    borderRadius: '3px',
    backgroundColor: color('accentSoft'),
    boxShadow: `0 2px ${color('accent')}`,
  },
  '.md-current, .md-current *': {
    backgroundColor: color('accent'),
    color: color('onAccent'),
  },
  // Short lines need less air, and eight of them then fit above a small phone's keyboard.
  '@media (max-width: 500px)': {
    '.cm-scroller': { '--leading': scaled(`${25 / 16}rem`), '--gap': '0.235em' },
  },
});
