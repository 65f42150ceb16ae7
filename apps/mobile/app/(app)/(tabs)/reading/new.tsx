export { NewPlanScreen as default } from '@/features/reading';
