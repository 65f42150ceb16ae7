import type { SpanStyle } from '@notebook/model';
import type { TextStyle } from 'react-native';
import { fonts, type Colors } from '@/ui';

/** How a stretch of a note looks when it is read. `heavy` is for a heading's. */
export function spanStyle(span: SpanStyle, colors: Colors, heavy = false): TextStyle {
  const style: TextStyle = {};
  if (span.bold || span.noteId || heavy) {
    style.fontFamily = span.italic ? fonts.boldItalic : fonts.bold;
  } else if (span.italic) {
    style.fontFamily = fonts.italic;
  }
  if (span.code) style.backgroundColor = colors.sunken;
  if (span.noteId) style.color = colors.accent;
  else if (span.href || span.reference) {
    style.color = span.href ? colors.accent : colors.reference;
    style.textDecorationLine = 'underline';
  }
  // The line under a reference is faint.
  if (span.reference && !span.href) style.textDecorationColor = `${colors.reference}66`;
  if (span.highlight) style.backgroundColor = colors.highlight;
  if (span.struck) style.textDecorationLine = 'line-through';
  return style;
}
