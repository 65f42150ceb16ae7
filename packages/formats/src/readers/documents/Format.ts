/** What a style or direct formatting says. A field that is left out is inherited. */
export interface Format {
  bold?: boolean;
  italic?: boolean;
  underlined?: boolean;
  struck?: boolean;
  highlight?: boolean;
  raised?: boolean;
  hidden?: boolean;
  href?: string;

  role?: 'title' | 'quote' | 'contents';
  /** Its level, or 0 for body text. */
  heading?: number;
  /** In points. */
  indent?: number;
  rightIndent?: number;
  spaceAfter?: number;
}

/** The built-in styles are stored under English names, whatever the program's language. */
export function formatOfStyleName(name: string): Format {
  const level = /^heading (\d+)$/i.exec(name)?.[1];
  if (level) return { heading: Number(level), role: undefined };
  if (/^title$/i.test(name)) return { role: 'title', heading: 1 };
  if (/^(?:subtitle|author|date)$/i.test(name)) return { role: undefined, heading: 0 };
  if (/^(?:toc|contents) (?:\d|heading)/i.test(name)) return { role: 'contents' };
  return /quot(?:e|ation)|^block text$|^cita(?:ção|$| )/i.test(name) ? { role: 'quote' } : {};
}

/** That a style sets its headings or quotes in italics is no emphasis of the writer's. */
export function withoutOwnLook<Style extends Format>(style: Style): Style {
  return style.heading || style.role ? { ...style, italic: false, underlined: false } : style;
}
