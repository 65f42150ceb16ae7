export { SafetyScreen as default } from '@/features/groups';
