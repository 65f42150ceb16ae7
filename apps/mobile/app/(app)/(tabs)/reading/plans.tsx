export { PlanBrowserScreen as default } from '@/features/reading';
