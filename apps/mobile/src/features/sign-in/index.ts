export { PrivacyScreen } from './PrivacyScreen';
export { ProviderReturnScreen } from './ProviderReturnScreen';
export { ResetPasswordScreen } from './mail/ResetPasswordScreen';
export { routeForSystemLink } from './server/routeForSystemLink';
export { ServerScreen } from './server/ServerScreen';
export { SessionPrompts } from './SessionPrompts';
export { SignInScreen } from './SignInScreen';
export { VerifyEmailScreen } from './mail/VerifyEmailScreen';
