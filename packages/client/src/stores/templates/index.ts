export * from './TemplateStore';
