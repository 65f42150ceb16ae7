/** Also ends a ring of styles that are based on each other. */
const longestChain = 20;

/** Named styles, each of which may be based on another. */
export class StyleSheet<Style extends object> {
  private readonly styles = new Map<string, { own: Style; basedOn?: string }>();

  define(id: string, own: Style, basedOn?: string): void {
    this.styles.set(id, { own, basedOn });
  }

  resolve(id: string | undefined, depth = 0): Partial<Style> {
    const style = id !== undefined && depth < longestChain && this.styles.get(id);
    return style ? { ...this.resolve(style.basedOn, depth + 1), ...style.own } : {};
  }
}
