import { isListItem, type LineShape } from './lineShape';

export const deepestNesting = 6;

/** Given a text's lines in order, it tells how many list items each is nested under. */
export class Nesting {
  private readonly openIndents: number[] = [];

  depthOf(line: LineShape): number {
    const open = this.openIndents;
    while (line.kind !== 'blank' && open.length > 0 && open.at(-1)! >= line.indent) open.pop();
    const depth = Math.min(open.length, deepestNesting);
    if (isListItem(line)) open.push(line.indent);
    return depth;
  }
}
