export * from './savedTheme';
