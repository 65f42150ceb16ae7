export { BibleAppSetting } from './BibleAppSetting';
export { MissingAppPrompt } from './MissingAppPrompt';
