import { Parser } from 'htmlparser2';
import { HtmlReader, type PhotoLineFor, type ReadHtml } from './HtmlReader';

export function htmlToMarkdown(html: string, photoLineFor?: PhotoLineFor): ReadHtml {
  const reader = new HtmlReader(photoLineFor);
  new Parser(reader, { recognizeSelfClosing: true, recognizeCDATA: true }).end(html);
  return reader.result;
}
