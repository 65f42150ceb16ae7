export { ResetPasswordScreen as default } from '@/features/sign-in';
