import type { ListItem } from '../DocumentText';
import { countIn, deepestListLevel, ListCounter, type ListLevel } from '../ListCounter';
import { childOf, elementsIn, type XmlElement } from '../readXml';
import { valueOf, wordFormat, type WordFormat } from './wordFormat';

interface WordLevel extends ListLevel {
  indent?: number;
  isUnmarked: boolean;
}

interface WordList {
  levels: WordLevel[];
  /** Lists of one definition count on from each other, unless they say where to restart. */
  counter: ListCounter;
  restarts: Map<number, number | undefined>;
}

const numeralsOf = new Map([
  ['bullet', ''],
  ['lowerLetter', 'a'],
  ['upperLetter', 'A'],
  ['lowerRoman', 'i'],
  ['upperRoman', 'I'],
]);

export class WordLists {
  private readonly lists = new Map<string | undefined, WordList>();

  constructor(numbering: XmlElement) {
    const abstracts = elementsIn(numbering, 'abstractNum');
    const definitions = new Map<string | undefined, Omit<WordList, 'restarts'>>();
    for (const abstract of abstracts) {
      const definition = { levels: withLevels([], abstract), counter: new ListCounter() };
      definitions.set(abstract.attributes.abstractNumId, definition);
      const style = valueOf(abstract, 'styleLink');
      if (style) definitions.set(`style ${style}`, definition);
    }
    for (const abstract of abstracts) {
      const linked = definitions.get(`style ${valueOf(abstract, 'numStyleLink')}`);
      if (linked) definitions.set(abstract.attributes.abstractNumId, linked);
    }
    for (const num of elementsIn(numbering, 'num')) {
      const definition = definitions.get(valueOf(num, 'abstractNumId'));
      if (!definition) continue;
      const overrides = elementsIn(num, 'lvlOverride');
      this.lists.set(num.attributes.numId, {
        counter: definition.counter,
        levels: overrides.reduce(withLevels, definition.levels),
        restarts: new Map(
          overrides.map((each) => [depthOf(each), countIn(valueOf(each, 'startOverride'))]),
        ),
      });
    }
  }

  /** Counts the paragraph, if it is a list's item. */
  next({ listId, listLevel = 0 }: WordFormat): (ListItem & { indent?: number }) | undefined {
    if (!listId || listId === '0') return undefined;
    const list = this.lists.get(listId);
    const label = list?.counter.next(list.levels, listLevel, list.restarts.get(listLevel)) ?? '';
    list?.restarts.delete(listLevel);
    const { indent, isUnmarked } = list?.levels[listLevel] ?? {};
    return isUnmarked ? undefined : { label, level: listLevel, list: listId, indent };
  }
}

function withLevels(inherited: WordLevel[], parent: XmlElement): WordLevel[] {
  const levels = [...inherited];
  for (const level of elementsIn(parent, 'lvl')) {
    const depth = depthOf(level);
    const kind = valueOf(level, 'numFmt') ?? 'decimal';
    const pattern = valueOf(level, 'lvlText') ?? `%${depth + 1}.`;
    levels[depth] = {
      numerals: numeralsOf.get(kind) ?? '1',
      pattern,
      start: countIn(valueOf(level, 'start')) ?? 1,
      indent: wordFormat(childOf(level, 'pPr')).indent,
      isUnmarked: kind === 'none' || pattern === ' ',
    };
  }
  return levels;
}

function depthOf({ attributes }: XmlElement): number {
  return Math.min(countIn(attributes.ilvl) ?? 0, deepestListLevel);
}
