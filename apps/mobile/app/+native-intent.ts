export { routeForSystemLink as redirectSystemPath } from '@/features/sign-in';
