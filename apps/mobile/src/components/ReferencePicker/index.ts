export { PassageChooser, type PassageAction } from './PassageChooser';
export { ReferencePicker } from './ReferencePicker';
