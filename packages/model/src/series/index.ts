export * from './bookCoverage';
export * from './followingPassage';
