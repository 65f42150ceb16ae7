export { NotebookLayout as default } from '@/features/notebook';

export const unstable_settings = { anchor: 'index' };
