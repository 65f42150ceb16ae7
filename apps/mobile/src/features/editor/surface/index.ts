export type { SurfaceHandle, TextSource } from './surfaceTypes';
export { TextSurface } from './TextSurface';
export { TitleField } from './TitleField';
export { WritingFrame } from './WritingFrame';
