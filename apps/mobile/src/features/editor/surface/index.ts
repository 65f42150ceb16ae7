export type { EditorStatus, OutsideEdit } from './bridge/messages';
export { Surface } from './bridge/Surface';
export { TextSurface } from './TextSurface';
export { TitleField, type TextSource } from './TitleField';
export { WritingFrame } from './WritingFrame';
