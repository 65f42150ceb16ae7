export * from './isWritable';
