import type { BibleApp, LinkForms } from './bibleApp';
import {
  bibleGatewayTranslations,
  bibliaCatolicaTranslations,
  bibliaOnlineTranslations,
  blueLetterTranslations,
  stepTranslations,
  youVersionTranslations,
} from './translations';

/** For the many links that only grow: each form is the last one plus something. */
function growing(chapter: string, verse: string, lastVerse?: string, end = ''): LinkForms {
  return {
    chapter: chapter + end,
    verse: chapter + verse + end,
    range: lastVerse && chapter + verse + lastVerse + end,
  };
}

function jwForms(address: string): LinkForms {
  const chapter = `${address}finder?wtlocale={lang}&bible={number:2}{c:3}`;
  return {
    chapter: `${chapter}000`,
    verse: `${chapter}{v:3}`,
    range: `${chapter}{v:3}-{number:2}{c:3}{w:3}`,
    across: `${chapter}{v:3}-{number:2}{d:3}{w:3}`,
  };
}

function gospelLibraryForms(address: string): LinkForms {
  const chapter = `${address}/scriptures/{gospelLibrary}/{c}?lang={lang}`;
  return { chapter, verse: `${chapter}&id=p{v}#p{v}` };
}

const jwLanguages = { en: 'E', pt: 'T', es: 'S' };
const gospelLibraryLanguages = { en: 'eng', pt: 'por', es: 'spa' };

/** In order of preference: the first one installed is a phone's default. */
const installedApps: BibleApp[] = [
  // Projects disagree on its translation parameter, so the app keeps the one last read.
  {
    id: 'youversion',
    name: 'YouVersion',
    kind: 'app',
    ...growing('youversion://bible?reference={usfm}.{c}', '.{v}', '-{w}'),
    staysIn: youVersionTranslations,
  },
  {
    id: 'olive-tree',
    name: 'Olive Tree',
    kind: 'app',
    chapter: 'olivetree://bible/{number}.{c}.1',
    verse: 'olivetree://bible/{number}.{c}.{v}',
  },
  {
    id: 'logos',
    name: 'Logos',
    kind: 'app',
    ...growing('logosref:Bible.{logosMobile}.{c}', '.{v}'),
  },
  {
    id: 'blue-letter-bible',
    name: 'Blue Letter Bible',
    kind: 'app',
    ...growing('blb://{blbApp}/{c}', '/{v}'),
    onAndroid: growing('blb://bible/{blbApp}/{c}', '/{v}'),
  },
  {
    id: 'accordance',
    name: 'Accordance',
    kind: 'app',
    ...growing('accord://read/{accordance}_{c}', ':{v}', '-{w}'),
    across: 'accord://read/{accordance}_{c}:{v}-{accordance}_{d}:{w}',
  },
  {
    id: 'jw-library',
    name: 'JW Library',
    kind: 'app',
    ...jwForms('jwlibrary:///'),
    languageCodes: jwLanguages,
  },
  {
    id: 'gospel-library',
    name: 'Gospel Library',
    kind: 'app',
    ...gospelLibraryForms('gospellibrary://content'),
    languageCodes: gospelLibraryLanguages,
  },
  {
    id: 'andbible',
    name: 'AndBible',
    kind: 'app',
    onlyOn: 'android',
    ...growing('https://read.andbible.org/{osis}.{c}', '.{v}', '-{osis}.{c}.{w}'),
    across: 'https://read.andbible.org/{osis}.{c}.{v}-{osis}.{d}.{w}',
  },
  {
    id: 'mysword',
    name: 'MySword',
    kind: 'app',
    onlyOn: 'android',
    ...growing('https://mysword.info/b?r={number}.{c}', '.{v}', '-{w}'),
  },
];

/** The one reader with every book in all three languages, so the last resort for any link. */
export const defaultReader: BibleApp = {
  id: 'bible-com',
  name: 'Bible.com',
  kind: 'web',
  ...growing('https://www.bible.com/bible/{ver}/{usfm}.{c}', '.{v}', '-{w}'),
  translations: youVersionTranslations,
};

const gatewayChapter = 'https://www.biblegateway.com/passage/?search={english}%20{c}';
const stepChapter = 'https://www.stepbible.org/?q=version={ver}@reference={osis}.{c}';

const webReaders: BibleApp[] = [
  defaultReader,
  {
    id: 'bible-gateway',
    name: 'Bible Gateway',
    kind: 'web',
    ...growing(gatewayChapter, '%3A{v}', '-{w}', '&version={ver}'),
    across: `${gatewayChapter}%3A{v}-{d}%3A{w}&version={ver}`,
    chapters: `${gatewayChapter}-{d}&version={ver}`,
    translations: bibleGatewayTranslations,
  },
  {
    id: 'biblia-online',
    name: 'Bíblia Online',
    kind: 'web',
    languages: ['pt'],
    ...growing('https://www.bibliaonline.com.br/{ver}/{bibliaOnline}/{c}', '/{v}', '-{w}'),
    translations: bibliaOnlineTranslations,
  },
  {
    id: 'biblia-catolica',
    name: 'Bíblia Católica',
    kind: 'web',
    languages: ['pt'],
    ...growing('https://www.bibliacatolica.com.br/{ver}/{bibliaCatolica}/{c}/', '{v}/'),
    translations: bibliaCatolicaTranslations,
  },
  {
    id: 'usccb',
    name: 'USCCB (NABRE)',
    kind: 'web',
    languages: ['en'],
    ...growing('https://bible.usccb.org/bible/{usccb}/{c}', '?{v}'),
    catholic: true,
    psalms: 'hebrew-titles',
  },
  {
    id: 'blue-letter-web',
    name: 'BlueLetterBible.org',
    kind: 'web',
    languages: ['en', 'es'],
    ...growing('https://www.blueletterbible.org/{ver}/{blbWeb}/{c}', '/{v}', '-{w}', '/'),
    translations: blueLetterTranslations,
  },
  {
    id: 'step-bible',
    name: 'STEP Bible',
    kind: 'web',
    ...growing(stepChapter, '.{v}', '-{w}'),
    across: `${stepChapter}.{v}-{osis}.{d}.{w}`,
    translations: stepTranslations,
  },
  {
    id: 'bible-hub',
    name: 'Bible Hub',
    kind: 'web',
    languages: ['en'],
    ...growing('https://biblehub.com/{bibleHub}/{c}', '-{v}', undefined, '.htm'),
  },
  {
    id: 'ref-ly',
    name: 'Logos (ref.ly)',
    kind: 'web',
    ...growing('https://ref.ly/{logos}{c}', '.{v}', '-{w}'),
  },
  {
    id: 'jw-org',
    name: 'JW.org',
    kind: 'web',
    ...jwForms('https://www.jw.org/'),
    languageCodes: jwLanguages,
  },
  {
    id: 'gospel-library-web',
    name: 'ChurchofJesusChrist.org',
    kind: 'web',
    ...gospelLibraryForms('https://www.churchofjesuschrist.org/study'),
    languageCodes: gospelLibraryLanguages,
  },
];

export const bibleApps: readonly BibleApp[] = [...installedApps, ...webReaders];

/** As in `olivetree:`. Each platform has to be told of these beforehand. */
export const bibleAppSchemes = bibleApps
  .map(({ chapter }) => chapter.slice(0, chapter.indexOf(':') + 1))
  .filter((scheme) => scheme !== 'https:');

export function findBibleApp(id: string | null): BibleApp | undefined {
  return bibleApps.find((app) => app.id === id);
}
