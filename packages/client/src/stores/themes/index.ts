export * from './ThemeStore';
