import { laterScreen } from '@/later/laterScreen';

export const unstable_settings = { anchor: 'index' };

export default laterScreen('GroupsLayout');
