export { PrivacyScreen } from './PrivacyScreen';
export { ProviderReturnScreen } from './ProviderReturnScreen';
export { ResetPasswordScreen } from './ResetPasswordScreen';
export { SessionPrompts } from './SessionPrompts';
export { SignInScreen } from './SignInScreen';
export { VerifyEmailScreen } from './VerifyEmailScreen';
