export * from './MatchSteps';
export * from './useLanding';
