export * from './cleanText';
export * from './foldText';
export * from './language';
export * from './nameKey';
