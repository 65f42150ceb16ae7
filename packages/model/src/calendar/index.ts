export * from './calendarDate';
export * from './timestamp';
