export { PhotoBlock } from './PhotoBlock';
export * from './photoProblem';
export { PhotoThumbnail } from './PhotoThumbnail';
export { usePhoto, type ShownPhoto } from './usePhoto';
export { PhotoViewer, type PhotoEdits } from './viewer/PhotoViewer';
