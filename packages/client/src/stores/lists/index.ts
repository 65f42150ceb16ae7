export * from './ListStore';
