// Without `htmlToMarkdown`: the editor has a browser's parser, and need not load another.
export { HtmlReader } from './HtmlReader';
export { markdownToHtml } from './markdownToHtml';
