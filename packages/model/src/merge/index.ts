export * from './diffLines';
export * from './mergeFields';
export * from './mergeListItems';
export * from './mergeSet';
export * from './mergeText';
export * from './Versions';
