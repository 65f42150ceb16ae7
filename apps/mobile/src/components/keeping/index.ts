export * from './AskToKeep';
export * from './InstallOffer';
export * from './KeepingNotice';
export * from './useInstalling';
export * from './WaysToKeep';
