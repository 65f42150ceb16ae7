// The tables are large: the app reaches this file only with `import('@notebook/model/lectionary')`.
export * from './liturgicalDays';
export * from './passageToOpen';
export * from './readingLabel';
