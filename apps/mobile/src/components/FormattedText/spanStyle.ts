import type { SpanStyle } from '@notebook/model';
import type { TextStyle } from 'react-native';
import { fonts, type Colors } from '@/ui';

/** How a stretch of a note looks when it is read. `heavy` is for a heading's. */
export function spanStyle(span: SpanStyle, colors: Colors, heavy = false): TextStyle {
  const style: TextStyle = {};
  if (span.bold || span.reference || heavy) {
    style.fontFamily = span.italic ? fonts.boldItalic : fonts.bold;
  } else if (span.italic) {
    style.fontFamily = fonts.italic;
  }
  if (span.code) style.backgroundColor = colors.sunken;
  if (span.href) {
    style.color = colors.accent;
    style.textDecorationLine = 'underline';
  } else if (span.reference) {
    style.color = colors.reference;
    style.backgroundColor = colors.referenceGround;
  }
  if (span.highlight) style.backgroundColor = colors.highlight;
  if (span.struck) style.textDecorationLine = 'line-through';
  return style;
}
