export * from './FormattedText';
export * from './spanStyle';
