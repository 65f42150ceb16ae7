export * from './BibleLinks';
