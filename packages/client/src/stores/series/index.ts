export * from './SeriesParts';
