export * from './changesBetween';
export * from './editing';
export type { StyledSpan, SpanStyle } from './inlineSpans';
export * from './lineShape';
export { Nesting } from './Nesting';
export * from './parseMarkdown';
export * from './plainText';
export * from './styleLine';
export * from './textChange';
