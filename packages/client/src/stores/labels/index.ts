export * from './LabelStore';
export * from './LabelTrash';
