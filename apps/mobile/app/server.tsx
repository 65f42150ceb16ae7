export { ServerScreen as default } from '@/features/sign-in';
