export { SplitIndex as default } from '@/components/SplitView';
