export * from './openDatabase';
export * from './runTransaction';
export * from './Tables';
export * from './violations';
export * from './prepared';
