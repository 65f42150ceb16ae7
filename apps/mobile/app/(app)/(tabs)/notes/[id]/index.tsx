export { NoteScreen as default } from '@/features/editor';
