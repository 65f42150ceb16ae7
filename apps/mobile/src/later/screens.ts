// All that the Notebook works without. It is one script: Metro would put whatever two scripts
// have in common before the first screen.
export * from '@/features/groups';
export * from '@/features/history';
export * from '@/features/lists';
export * from '@/features/profile';
export * from '@/features/reading';
export * from '@/features/series';
export * from '@/features/sign-in/PrivacyScreen';
export * from '@/features/sign-in/mail/ResetPasswordScreen';
export * from '@/features/sign-in/mail/VerifyEmailScreen';
export * from '@/features/sign-in/server/ServerScreen';
export * from '@/features/themes';
export * from '@/features/tools';
export * from '@/features/transfer';

// A note's screen is in the first script. This only starts its modules before the first tap.
export * from '@/features/editor';
