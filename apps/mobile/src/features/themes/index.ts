export * from './ThemeScreen';
export * from './ThemesLayout';
