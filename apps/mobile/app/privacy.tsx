export { PrivacyScreen as default } from '@/features/sign-in';
