export { ReadingLayout as default } from '@/features/reading';

export const unstable_settings = { anchor: 'index' };
