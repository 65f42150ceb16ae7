import { EditorView } from '@codemirror/view';
import { HtmlReader, markdownToHtml } from '@notebook/formats/html';
import {
  cleanText,
  copyMarkdown,
  pasteMarkdown,
  plainText,
  shownText,
  typeText,
  type EditCommand,
} from '@notebook/model';
import { editing } from './commands';
import { verbatim } from './edits';
import { selectedSource, settings } from './source';

/** Between two notes, nothing is lost in conversion. */
const ownType = 'text/x-notebook-markdown';

export const clipboard = EditorView.domEventHandlers({
  copy,
  cut(event, view) {
    copy(event, view);
    view.dispatch(view.state.replaceSelection(''), { userEvent: 'delete.cut' });
    return true;
  },
  paste({ clipboardData: data }, view) {
    if (!data) return false;
    const plain = data.getData('text/plain') || data.getData('text/uri-list');
    const pasted = data.getData(ownType) || formatted(data.getData('text/html')) || plain;
    const markdown = cleanText(pasted).replace(/\r\n?/g, '\n');
    const { showMarks } = view.state.facet(settings);
    return !markdown || editing(showMarks ? verbatim(markdown) : pasting(markdown))(view);
  },
});

function copy({ clipboardData: data }: ClipboardEvent, { state }: EditorView): boolean {
  const { from, to, empty } = state.selection.main;
  if (!data || empty) return true;
  const { doc, selection } = selectedSource(state);
  const shown = state.sliceDoc(from, to);
  const markdown = state.facet(settings).showMarks
    ? shown
    : copyMarkdown(doc.toString(), { start: selection.main.from, end: selection.main.to });
  data.setData('text/plain', shown.includes('\n') ? plainText(markdown) : shownText(markdown));
  data.setData('text/html', markdownToHtml(markdown));
  data.setData(ownType, markdown);
  return true;
}

/** Bare words take the style of the words that they land in. */
function pasting(markdown: string): EditCommand {
  return (text, selection, style) =>
    hasFormatting(markdown) || markdown.includes('\n')
      ? pasteMarkdown(text, selection, markdown)
      : typeText(text, selection, markdown, style);
}

/** Nothing unless it has formatting: plain text keeps spaces and line breaks better. */
function formatted(html: string): string | undefined {
  const reader = new HtmlReader();
  function feed(node: Node) {
    if (node instanceof Text) reader.ontext(node.data);
    if (!(node instanceof Element)) return;
    const attributes = [...node.attributes].map(({ name, value }) => [name, value]);
    reader.onopentag(node.localName, Object.fromEntries(attributes));
    node.childNodes.forEach(feed);
    reader.onclosetag(node.localName);
  }
  try {
    // Such a document runs no script and loads no picture.
    feed(new DOMParser().parseFromString(html, 'text/html').body);
    const { markdown } = reader.result;
    return hasFormatting(markdown) ? markdown : undefined;
  } catch {
    // It is past the reader's limits, and its words still come as plain text.
    return undefined;
  }
}

function hasFormatting(markdown: string): boolean {
  return markdown.split('\n').some((line) => shownText(line) !== line);
}
