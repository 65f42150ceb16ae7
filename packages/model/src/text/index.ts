export * from './cleanText';
export * from './findTerms';
export * from './foldText';
export * from './language';
export * from './nameKey';
export * from './parseJson';
