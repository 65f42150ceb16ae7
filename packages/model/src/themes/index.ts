export * from './savedTheme';
export * from './starterThemes';
export * from './theme';
