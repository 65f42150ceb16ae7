import { foldText } from '@notebook/model';

/** Each is matched against a key without its case, accents and punctuation. */
const fieldKeys = {
  title: /^(?:title|titulo)$/,
  tags: /^(?:tags?|keywords|etiquetas?)$/,
  studied: /^(?:date|studydate|data|fecha)$/,
  created: /^(?:created(?:at|on|date)?|datecreated|creationdate|criado|creado)$/,
  updated: /^(?:(?:date|last)?(?:updated|modified)(?:at|on|date)?|lastmod|modificado)$/,
  speakers: /^(?:speakers?|preachers?|pregador|predicador|orador)$/,
  series: /^series?$/,
  passages: /^(?:references?|passages?|scriptures?|referencias?|passagem|pasaje)$/,
  pinned: /^pinned$/,
  language: /^language$/,
  psalmNumbering: /^psalmnumbering$/,
  bookkeeping: /^(?:notebookid|dismissed|mainpassage|cssclass(?:es)?|latitude|longitude|altitude)$/,
};

export type Field = keyof typeof fieldKeys;
const fieldNames = Object.keys(fieldKeys) as Field[];

export function fieldOf(key: string): Field | undefined {
  const plainKey = foldText(key).replace(/[^a-z]/g, '');
  return fieldNames.find((name) => fieldKeys[name].test(plainKey));
}
