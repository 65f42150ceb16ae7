export * from './clipping';
export * from './emphasisCommands';
export { toggleCheckbox, toggleLines, toggleQuote } from './lineCommands';
export * from './lineKeys';
export {
  columnOf,
  lettersOf,
  positionOf,
  readLineAt,
  shownSpans,
  shownText,
  type Emphasis,
  type LetterStyle,
} from './readLine';
export type { EditCommand, TextEdit } from './replaceLines';
export { shiftItems } from './shiftItems';
export * from './typeText';
export { writeLine } from './writeLine';
