export * from './community';
export * from './feed';
export * from './friend';
export * from './group';
export * from './inviteCode';
export * from './reply';
export * from './report';
export * from './suspension';
