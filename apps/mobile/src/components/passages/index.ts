export * from './RelatedSheet';
export * from './useShowNotes';
