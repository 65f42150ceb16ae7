export * from './FormattedText';
