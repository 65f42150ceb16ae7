export * from './checkOp';
export * from './decideWrite';
export * from './jsonProblems';
export * from './patches';
export * from './surplusHistory';
