export * from './AccountStore';
export * from './exportNotebook';
export type { JoinOffer, NoAccountWork } from './JoinOffer';
export * from './ProviderFlow';
export * from './SessionStore';
