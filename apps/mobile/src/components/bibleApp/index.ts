export { BibleAppSetting } from './BibleAppSetting';
export { MissingAppPrompt } from './MissingAppPrompt';
export { WhichBible } from './WhichBible';
