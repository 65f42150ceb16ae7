export { ProviderReturnScreen as default } from '@/features/sign-in';
