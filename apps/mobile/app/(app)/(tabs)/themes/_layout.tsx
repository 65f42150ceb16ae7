export { ThemesLayout as default } from '@/features/themes';

export const unstable_settings = { anchor: 'index' };
