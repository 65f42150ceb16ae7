export { ProfilePanel as default } from '@/features/profile';
