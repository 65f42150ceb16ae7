export { JoinScreen as default } from '@/features/groups';
