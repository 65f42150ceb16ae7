export { GroupsLayout as default } from '@/features/groups';

export const unstable_settings = { anchor: 'index' };
