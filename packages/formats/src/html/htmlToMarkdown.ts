import { Parser } from 'htmlparser2';
import { HtmlReader, type ReadHtml } from './HtmlReader';

export function htmlToMarkdown(html: string): ReadHtml {
  const reader = new HtmlReader();
  new Parser(reader, { recognizeSelfClosing: true, recognizeCDATA: true }).end(html);
  return reader.result;
}
