export { DrawnBlocks } from './DrawnBlocks';
export * from './FormattedText';
export { ShownMatches } from './ShownMatches';
