import { parseMarkdown } from '../markdown/parseMarkdown';
import { questionLimits, type AskedQuestion } from '../notes/askedQuestion';
import { cleanText, foldText } from '../text';

export interface Question {
  /** Its line's offset in the note. */
  start: number;
  asked: AskedQuestion;
}

const leastLikeness = 55;

/** A note's numbered lines. */
export function questionsIn(body: string): Question[] {
  const lines = numberedLinesIn(body);
  const placed = lines.map((line, at) => {
    // A "Why?" that is asked twice in one list belongs to the question before it.
    const isRepeated = lines.some(
      (other) => other !== line && questionKey(other) === questionKey(line),
    );
    return isRepeated
      ? { ...line, under: clip(lines[at - 1]?.text ?? '', questionLimits.under) }
      : line;
  });
  const found = placed.filter(
    (line, at) => placed.findIndex((other) => questionKey(other) === questionKey(line)) === at,
  );
  const prints = found.map(({ text }) => trigramsOf(text));
  return found.map(({ start, ...words }, at) => {
    const others = prints.filter((_, other) => other !== at);
    const rival = Math.max(0, ...others.map((other) => likeness(prints[at]!, other)));
    return { start, asked: { ...words, rival } };
  });
}

export function questionKey({ text, under }: Pick<AskedQuestion, 'text' | 'under'>): string {
  return `${text}\n${under}`;
}

/** Finds which of a post's questions an earlier wording has become. In doubt it finds none. */
export function questionFinder(
  questions: readonly Question[],
): (asked: AskedQuestion) => Question | undefined {
  const known = new Map(questions.map((question) => [questionKey(question.asked), question]));
  const prints = questions.map(({ asked }) => trigramsOf(asked.text));
  return (asked) => {
    const same = known.get(questionKey(asked));
    if (same || asked.rival === 100) return same;
    const print = trigramsOf(asked.text);
    const scores = questions.map((question, at) =>
      keepsNumbers(asked.text, question.asked.text) ? likeness(print, prints[at]!) : 0,
    );
    const needed = Math.max(leastLikeness, asked.rival + (100 - asked.rival) / 3, ...scores);
    const best = questions.filter((_, at) => scores[at]! >= needed);
    return best.length > 1 ? undefined : best[0];
  };
}

function numberedLinesIn(body: string) {
  const lines: { start: number; text: string; under: string }[] = [];
  let under = '';
  for (const { kind, start, depth, runs } of parseMarkdown(body)) {
    const text = clip(runs.map((run) => run.text).join(''), questionLimits.text);
    if (text === '') continue;
    if (kind === 'numbered') lines.push({ start, text, under });
    else if (depth === 0) under = clip(text, questionLimits.under);
  }
  return lines.slice(0, questionLimits.perPost);
}

/** A question about verse 5 is not one about verse 12, however alike the rest. */
function keepsNumbers(before: string, after: string) {
  const kept = new Set(after.match(/\d+/g));
  return (before.match(/\d+/g) ?? []).every((number) => kept.has(number));
}

function trigramsOf(text: string) {
  const letters = ` ${foldText(text)} `.replace(/[\s.,;:!?¿¡"“”'’()]+/g, ' ');
  return new Set(Array.from({ length: letters.length - 2 }, (_, at) => letters.slice(at, at + 3)));
}

function likeness(a: Set<string>, b: Set<string>) {
  let shared = 0;
  for (const trigram of a) if (b.has(trigram)) shared++;
  return Math.floor((200 * shared) / (a.size + b.size || 1));
}

// A cut may fall inside an emoji.
function clip(text: string, length: number) {
  return cleanText(text.trim().slice(0, length));
}
