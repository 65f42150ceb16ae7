export { SplitIndex as default } from '@/components/layout/SplitView';
