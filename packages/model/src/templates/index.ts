export * from './builtInTemplates';
export * from './template';
