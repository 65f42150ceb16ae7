export { ProviderReturnScreen } from './ProviderReturnScreen';
export { routeForSystemLink } from './server/routeForSystemLink';
export { SessionPrompts } from './SessionPrompts';
export { SignInScreen } from './SignInScreen';
