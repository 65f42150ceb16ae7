export { PlanScreen as default } from '@/features/reading';
