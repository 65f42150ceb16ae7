export * from './group/GroupScreen';
export * from './GroupsLayout';
export * from './join/JoinScreen';
export * from './note/SharedNoteScreen';
export * from './safety/SafetyScreen';
