export * from './createTransferStores';
export * from './exportMarkdown';
export type { ImportPlan } from './ImportPlan';
export type { ImportReceipt } from './ImportReceipt';
export type { ImportOutcome, ImportStep, ImportStore } from './ImportStore';
