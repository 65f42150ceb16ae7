export * from './jpegSize';
export * from './photoLine';
export * from './storageUse';
