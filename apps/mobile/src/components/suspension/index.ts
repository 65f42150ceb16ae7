export * from './SharedWarning';
export * from './SuspendedShares';
export * from './useDeclining';
