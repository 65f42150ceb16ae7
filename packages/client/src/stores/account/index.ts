export * from './AccountStore';
export * from './CrashLog';
export * from './exportNotebook';
export type { JoinOffer, NoAccountWork } from './JoinOffer';
export * from './ProviderFlow';
export * from './SessionStore';
export * from './SignOutCheck';
