export * from './GroupNewsSheet';
export * from './NewsOffer';
export * from './NewsSection';
export * from './PushCompanion';
export * from './PushObstacle';
export * from './usePush';
