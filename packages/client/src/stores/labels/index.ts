export type { LabelCollection } from '@notebook/model';
export * from './LabelStore';
export * from './LabelTrash';
