export { DrawnBlocks } from './DrawnBlocks';
export * from './FormattedText';
export { OpenLinkedNote } from './OpenLinkedNote';
export { ShownMatches } from './ShownMatches';
