export * from './FormattedText';
export { ShownMatches } from './ShownMatches';
