export { ToolsPanel as default } from '@/features/tools';
