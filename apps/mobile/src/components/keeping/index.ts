export * from './AskToKeep';
export * from './KeepingNotice';
export * from './WaysToKeep';
