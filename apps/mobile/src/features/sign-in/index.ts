export { PrivacyScreen } from './PrivacyScreen';
export { ProviderReturnScreen } from './ProviderReturnScreen';
export { ResetPasswordScreen } from './mail/ResetPasswordScreen';
export { SessionPrompts } from './SessionPrompts';
export { SignInScreen } from './SignInScreen';
export { VerifyEmailScreen } from './mail/VerifyEmailScreen';
