export { BibleAppSetting } from './BibleAppSetting';
export { MissingAppPrompt } from './MissingAppPrompt';
export { PsalmsMenu } from './PsalmsMenu';
export { PsalmsSetting } from './PsalmsSetting';
export { WhichBible } from './WhichBible';
