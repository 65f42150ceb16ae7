export * from './cleanText';
export * from './findTerms';
export * from './foldText';
export * from './language';
export * from './nameKey';
export * from './order';
export * from './parseJson';
