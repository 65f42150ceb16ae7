export { PhotoError } from './PhotoError';
export { PhotoFiles } from './PhotoFiles';
export { PhotoStore } from './PhotoStore';
export type { PhotoView } from './PhotoView';
