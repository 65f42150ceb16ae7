export { BlockOverride } from './BlockOverride';
export { DrawnBlocks } from './DrawnBlocks';
export { FormattedBlock } from './FormattedBlock';
export * from './FormattedText';
export { OpenLinkedNote } from './OpenLinkedNote';
export { ShownMatches } from './ShownMatches';
