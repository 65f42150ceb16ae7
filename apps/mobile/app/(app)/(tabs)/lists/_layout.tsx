export { ListsLayout as default } from '@/features/lists';

export const unstable_settings = { anchor: 'index' };
