import { foldText } from '../../text';
import { wordEnd } from './characters';

// By value, with English, Portuguese and Spanish spellings.
const ones = [
  'one|um|uno',
  'two|dois|dos',
  'three|tr[eê]s',
  'four|quatro|cuatro',
  'five|cinco',
  'six|seis',
  'seven|sete|siete',
  'eight|oito|ocho',
  'nine|nove|nueve',
];
const teens = [
  'ten|dez|diez',
  'eleven|onze|once',
  'twelve|doze|doce',
  'thirteen|treze|trece',
  'fourteen|catorze|quatorze|catorce',
  'fifteen|quinze|quince',
  'sixteen|dezesseis|diecis[eé]is',
  'seventeen|dezessete|diecisiete',
  'eighteen|dezoito|dieciocho',
  'nineteen|dezenove|diecinueve',
];
const tens = [
  'twenty|vinte|veinte|veinti',
  'thirty|trinta|treinta',
  'forty|quarenta|cuarenta',
  'fifty|cinquenta|cincuenta',
  'sixty|sessenta|sesenta',
  'seventy|setenta',
  'eighty|oitenta|ochenta',
  'ninety|noventa',
];

const anyOne = `${ones.join('|')}|trés|dós|séis`;

/** One to ninety-nine, as dictation writes them after "chapter" or "verse". */
export const numberWord = `(?:(?:${tens.join('|')})(?:(?:[ -]| [ey] |)(?:${anyOne}))?|${teens.join('|')}|${anyOne})${wordEnd}`;

const valued = [
  ...tens.map((words, at) => ({ pattern: new RegExp(`^(?:${words})`), value: 20 + at * 10 })),
  ...teens.map((words, at) => ({ pattern: new RegExp(`^(?:${words})$`), value: 10 + at })),
  ...ones.map((words, at) => ({
    pattern: new RegExp(`^(?:[ -]| [ey] |)(?:${words})$`),
    value: 1 + at,
  })),
];

export function valueOfNumberWords(words: string): number {
  const folded = foldText(words);
  const first = valued.find(({ pattern }) => pattern.test(folded));
  return first ? first.value + valueOfNumberWords(folded.replace(first.pattern, '')) : 0;
}
