import type { PsalmNumbering } from '../scripture';
import type { Language } from '../text';
import type { Translation } from './bibleApp';

type Entry = string | [name: string, id: string | number];

const psalmsByName: Record<string, PsalmNumbering> = {
  'Ave-Maria': 'greek',
  'Matos Soares': 'greek',
  'Douay-Rheims': 'greek',
  DRA: 'greek',
  NABRE: 'hebrew-titles',
};

function inLanguage(
  language: Language,
  entries: Entry[],
  catholicEntries: Entry[] = [],
): Translation[] {
  const translation = (entry: Entry): Translation => {
    const [name, id] = typeof entry === 'string' ? [entry.toUpperCase(), entry] : entry;
    return { id: `${id}`, name, language, psalms: psalmsByName[name] };
  };
  return [
    ...entries.map(translation),
    ...catholicEntries.map((entry) => ({ ...translation(entry), catholic: true as const })),
  ];
}

// prettier-ignore
export const youVersionTranslations = [
  ...inLanguage(
    'en',
    [['NIV', 111], ['ESV', 59], ['KJV', 1], ['NKJV', 114], ['NLT', 116], ['CSB', 1713],
      ['NASB', 2692], ['BSB', 3034], ['NRSVue', 3523]],
    [['NABRE', 463], ['RSV-CI', 3548], ['NRSV-CI', 2015], ['Douay-Rheims', 55]],
  ),
  ...inLanguage(
    'pt',
    [['NVI', 129], ['ARC', 212], ['ARA', 1608], ['NAA', 1840], ['NTLH', 211], ['NVT', 1930],
      ['A21', 2645], ['ARC (Portugal)', 215]],
    [['Ave-Maria', 4542], ['NTLH-CE', 4539], ['BPT09DC', 228]],
  ),
  ...inLanguage(
    'es',
    [['RVR1960', 149], ['RVR95', 150], ['RVC', 146], ['NVI', 128], ['NTV', 127], ['LBLA', 89],
      ['NBLA', 103], ['DHH94I', 52], ['TLA', 176]],
    [['BHTI', 222], ['TLAI', 178], ['DHHED', 442]],
  ),
];

export const bibleGatewayTranslations = [
  ...inLanguage(
    'en',
    ['NIV', 'ESV', 'KJV', 'NKJV', 'NLT', 'CSB', 'NASB'],
    ['NABRE', 'RSVCE', 'NRSVCE', 'DRA'],
  ),
  ...inLanguage('pt', [['NVI', 'NVI-PT'], 'ARC', 'NTLH', 'NVT', 'OL', 'VFL']),
  ...inLanguage('es', ['RVR1960', 'RVR1995', 'RVC', 'NVI', 'NTV', 'LBLA', 'NBLA', 'DHH', 'TLA']),
];

export const blueLetterTranslations = [
  ...inLanguage('en', ['kjv', 'nkjv', 'niv']),
  ...inLanguage('es', ['rvr60']),
];

export const stepTranslations = [
  ...inLanguage('en', ['ESV', 'NIV']),
  ...inLanguage('pt', [['NVI', 'PorNVI']]),
  ...inLanguage('es', [['RV1909', 'SpaRV1909']]),
];

export const bibliaOnlineTranslations = inLanguage('pt', [
  'acf',
  'ara',
  'nvi',
  'naa',
  'nvt',
  'bkj',
]);

export const bibliaCatolicaTranslations = inLanguage(
  'pt',
  [],
  [
    ['Ave-Maria', 'biblia-ave-maria'],
    ['Matos Soares', 'biblia-matos-soares-1956'],
  ],
);

const otherNames: Record<string, string> = {
  DRA: 'Douay-Rheims',
  RVR60: 'RVR1960',
  RVR1995: 'RVR95',
  DHH: 'DHH94I',
};

export function isSameEdition(a: Translation, b: Translation): boolean {
  const nameOf = ({ name }: Translation) => otherNames[name] ?? name;
  return a.language === b.language && nameOf(a) === nameOf(b);
}
