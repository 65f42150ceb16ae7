export { ToLastPlace as default } from '@/features/shell';
