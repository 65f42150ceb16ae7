export { SharedNoteScreen as default } from '@/features/groups';
