export * from './Avatar';
export * from './CommunityGate';
export * from './RulesList';
export * from './useCommunity';
export * from './useNames';
export * from './useRules';
