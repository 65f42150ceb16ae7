export { ThemeScreen as default } from '@/features/themes';
