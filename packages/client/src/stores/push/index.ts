export * from './NewsSettings';
export * from './PushStore';
